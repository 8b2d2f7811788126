import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderApp } from '@/__tests__/support/render';

async function completeSetup() {
  await userEvent.press(await screen.findByRole('button', { name: 'Start saving' }));
  await waitFor(() => expect(api.data.profile.isSetupComplete).toBe(true));
}

beforeEach(async () => {
  Object.assign(api.data.profile, { firstName: null, isSetupComplete: false });
  await renderApp('/');
});

test('setup completes without any input, and without consent', async () => {
  await completeSetup();

  expect(api.data.profile).toMatchObject({ firstName: null, preferredStoreId: null, notifyConsent: false });
});

test('Home greets the shopper by the typed name', async () => {
  await userEvent.paste(await screen.findByLabelText('First name (optional)'), ' Jonas ');

  await completeSetup();

  expect(await screen.findByText('Hello, Jonas')).toBeOnTheScreen();
});

test('the chosen store is saved', async () => {
  await userEvent.press(await screen.findByRole('button', { name: /My store/ }));
  await userEvent.press(await screen.findByRole('radio', { name: /Damson Riverside/ }));

  await waitFor(() => expect(api.data.profile.preferredStoreId).toBe(api.data.stores[0].id));
});

test('"Use a different account" returns to Welcome', async () => {
  await userEvent.press(await screen.findByRole('button', { name: 'Use a different account' }));

  expect(await screen.findByRole('button', { name: 'E-mail me a code' })).toBeOnTheScreen();
});
