import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderApp } from '@/__tests__/support/render';
import { useSessionStore } from '@/stores/sessionStore';

async function submitPassword(password: string) {
  await userEvent.paste(await screen.findByLabelText('E-mail address'), 'mara@example.com');
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

beforeEach(() => renderApp('/password', { shouldSignIn: false }));

test('the right password signs in', async () => {
  api.data.password = 'ripe-plums';

  await submitPassword('ripe-plums');

  await waitFor(() => expect(useSessionStore.getState().status).toBe('signedIn'));
});

test('a short password is refused without a request', async () => {
  await submitPassword('plum');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/password')).toHaveLength(0);
});

test('a rejected password is saved once the e-mailed code is verified', async () => {
  await submitPassword('ripe-plums');

  await userEvent.press(await screen.findByRole('button', { name: 'E-mail me a code' }));
  // The sign-in unmounts the field, so `userEvent` could not send its closing blur event.
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');

  await waitFor(() => expect(api.data.password).toBe('ripe-plums'));
});

test('a server failure does not offer to replace the password', async () => {
  api.failRoute('POST /auth/password', { status: 503, code: 'service_unavailable' });

  await submitPassword('ripe-plums');

  expect(await screen.findByText(/busy right now/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'E-mail me a code' })).toBeNull();
});

test('"Show password" reveals the typed text', async () => {
  await userEvent.press(await screen.findByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
