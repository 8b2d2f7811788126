import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { api } from '@/__tests__/support/api';
import { renderApp } from '@/__tests__/support/render';
import { queryKeys } from '@/services/cache/queryKeys';

async function requestCode(email: string) {
  await userEvent.paste(await screen.findByLabelText('E-mail address'), email);
  await userEvent.press(screen.getByRole('button', { name: 'E-mail me a code' }));
}

describe('on a fresh installation', () => {
  beforeEach(() => renderApp('/welcome', { shouldSignIn: false }));

  test('an invalid address is refused without a request', async () => {
    await requestCode('mara@example');

    expect(await screen.findByText('Check this e-mail address for typos.')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code/request')).toHaveLength(0);
  });

  test('a valid address leads to code entry', async () => {
    await requestCode(' Mara@Example.com');

    expect(await screen.findByText('mara@example.com')).toBeOnTheScreen();
  });

  test('an invite link explains why to sign in', async () => {
    act(() => router.navigate('/join/K7MQ4XWP'));

    expect(await screen.findByText('Sign in, and we’ll take you to the list.')).toBeOnTheScreen();
  });

  test('a failed request is explained beside the field', async () => {
    api.failRoute('POST /auth/code/request', { status: 429, code: 'rate_limited' });

    await requestCode('mara@example.com');

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  });

  test('going back and submitting the same address requests no second code', async () => {
    await requestCode('mara@example.com');
    await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

    await requestCode('mara@example.com');

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/code/request')).toHaveLength(1);
  });

  test('the typed address is carried to password sign-in', async () => {
    await userEvent.paste(await screen.findByLabelText('E-mail address'), 'mara@example.com');

    await userEvent.press(screen.getByRole('button', { name: 'Use a password' }));

    expect(await screen.findByText('Sign in with a password')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('mara@example.com');
  });
});

describe('after the session has expired', () => {
  beforeEach(async () => {
    const { services } = await renderApp('/settings');
    await waitFor(() => expect(services.queryClient.getQueryData(queryKeys.card)).toBeDefined());
    api.expireSession();
    await expect(services.api.fetchProfile()).rejects.toThrow();
    await screen.findByText('Please sign in again');
  });

  test('the address is filled in', () => {
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('mara@example.com');
  });

  test('the cached card is offered', () => {
    expect(screen.getByRole('button', { name: /Show my card/ })).toBeOnTheScreen();
  });
});
