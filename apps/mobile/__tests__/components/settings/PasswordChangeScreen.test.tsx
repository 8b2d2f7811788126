import { screen, userEvent } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderApp } from '@/__tests__/support/render';

async function savePassword(password: string, currentPassword?: string) {
  await userEvent.paste(await screen.findByLabelText('New password'), password);
  if (currentPassword) await userEvent.paste(screen.getByLabelText('Current password'), currentPassword);
  await userEvent.press(screen.getByRole('button', { name: 'Save password' }));
}

test('a first password needs no current one', async () => {
  await renderApp('/settings/password');

  await savePassword('ripe-plums');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  expect(api.data.password).toBe('ripe-plums');
});

test('the current password is asked for if another phone has set one', async () => {
  api.data.password = 'old-password';
  await renderApp('/settings/password');

  await savePassword('ripe-plums');

  expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
});

describe('with a password already set', () => {
  beforeEach(async () => {
    api.data.password = 'old-password';
    api.data.profile.hasPassword = true;
    await renderApp('/settings/password');
  });

  test('the right current password changes it', async () => {
    await savePassword('ripe-plums', 'old-password');

    expect(await screen.findByText('Password saved')).toBeOnTheScreen();
    expect(api.data.password).toBe('ripe-plums');
  });

  test('a wrong current password is explained', async () => {
    await savePassword('ripe-plums', 'wrong-password');

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });
});
