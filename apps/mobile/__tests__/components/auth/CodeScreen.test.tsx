import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { api } from '@/__tests__/support/api';
import { renderWithServices } from '@/__tests__/support/render';
import { CodeScreen } from '@/components/auth/CodeScreen';
import { useSessionStore } from '@/stores/sessionStore';
import { useSignInStore } from '@/stores/signInStore';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

async function renderCodeScreen(state = {}) {
  useSignInStore.setState({ email: 'mara@example.com', resendAt: Date.now() + 30_000, ...state });
  await renderWithServices(<CodeScreen />, { shouldSignIn: false });
}

const getCodeField = () => screen.getByLabelText('6-digit code');
const expectSignedIn = () => waitFor(() => expect(useSessionStore.getState().status).toBe('signedIn'));

test('the sixth digit submits the code', async () => {
  await renderCodeScreen();

  await userEvent.type(getCodeField(), '123456');

  await expectSignedIn();
});

test('"Paste code" submits the code in the copied text', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('Your Damson code is 123456.');
  await renderCodeScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Paste code' }));

  await expectSignedIn();
});

test('a wrong code is explained and cleared', async () => {
  await renderCodeScreen();

  await userEvent.paste(getCodeField(), '000000');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(getCodeField()).toHaveDisplayValue('');
});

test('after a network failure "Continue" submits the same code', async () => {
  const restoreRoute = api.failRoute('POST /auth/code/verify', 'network');
  await renderCodeScreen();
  await userEvent.paste(getCodeField(), '123456');
  await screen.findByText(/needs a connection/);
  restoreRoute();

  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  await expectSignedIn();
});

test('a new code is not offered during the countdown', async () => {
  await renderCodeScreen();

  expect(screen.getByText(/get a new code in 0:\d\d/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('"Send a new code" requests one and restarts the countdown', async () => {
  await renderCodeScreen({ resendAt: Date.now() });

  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/get a new code in/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/code/request')).toHaveLength(1);
});

test('the typed password leaves memory after the sign-in', async () => {
  await renderCodeScreen({ password: 'ripe-plums' });

  await userEvent.paste(getCodeField(), '123456');

  await waitFor(() => expect(useSignInStore.getState().password).toBeUndefined());
});
