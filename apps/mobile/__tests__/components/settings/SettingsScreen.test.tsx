import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderWithServices } from '@/__tests__/support/render';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { queryKeys } from '@/services/cache/queryKeys';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));
const expectSignedOut = () => waitFor(() => expect(useSessionStore.getState().status).toBe('signedOut'));

async function signOut() {
  await pressButton('Sign out');
  await userEvent.press(
    within(await screen.findByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }),
  );
}

async function saveFirstName(firstName: string) {
  await pressButton(/First name/);
  await userEvent.paste(await screen.findByLabelText('First name (optional)'), firstName);
  await pressButton('Save');
}

test('a new first name is saved', async () => {
  await renderWithServices(<SettingsScreen />);

  await saveFirstName('Marianne');

  await waitFor(() => expect(api.data.profile.firstName).toBe('Marianne'));
});

test.each([
  ['Appearance', 'Dark', { appearance: 'dark' }],
  ['Text size', 'Largest', { textScale: 2 }],
])('%s can be set to %s', async (title, option, expectedPreferences) => {
  await renderWithServices(<SettingsScreen />);

  await pressButton(new RegExp(title));
  await userEvent.press(await screen.findByRole('radio', { name: option }));

  expect(usePreferencesStore.getState()).toMatchObject(expectedPreferences);
});

test('replacing the card code caches the new code', async () => {
  const oldPayload = api.data.qrPayload;
  const { services } = await renderWithServices(<SettingsScreen />);

  await pressButton(/Replace my card code/);
  await pressButton('Replace code');

  await screen.findAllByText('Your card has a new code');
  expect(api.data.qrPayload).not.toBe(oldPayload);
  expect(services.queryClient.getQueryData(queryKeys.card)).toEqual({ qrPayload: api.data.qrPayload });
});

test('the export is shared as a JSON file', async () => {
  const { adapters } = await renderWithServices(<SettingsScreen />);

  await pressButton(/Export my data/);

  await waitFor(() => expect(adapters.sharing.files).toHaveLength(1));
  const [{ fileName, contents }] = adapters.sharing.files;
  expect(fileName).toMatch(/^damson-data-\d{4}-\d\d-\d\d\.json$/);
  expect(JSON.parse(contents).profile.email).toBe('mara@example.com');
});

test('an export without a connection says that it needs one', async () => {
  await renderWithServices(<SettingsScreen />);
  await screen.findByText('Export my data');
  api.failRoute('*', 'network');

  await pressButton(/Export my data/);

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('signing out asks first', async () => {
  await renderWithServices(<SettingsScreen />);

  await pressButton('Sign out');

  expect(await screen.findByText(/sign in again to show your card/)).toBeOnTheScreen();
  expect(useSessionStore.getState().status).toBe('signedIn');
});

test('signing out clears notifications, exported files and the background task', async () => {
  const { adapters } = await renderWithServices(<SettingsScreen />);
  await adapters.notifications.show({ id: 'a', title: 'Title', body: 'Body', path: '/' });
  await adapters.sharing.shareJsonFile('data.json', '{}');
  await adapters.backgroundDelivery.enable();

  await signOut();

  await expectSignedOut();
  expect(adapters).toMatchObject({
    notifications: { shown: [] },
    sharing: { files: [] },
    backgroundDelivery: { isEnabled: false },
  });
});

describe('with an unsent edit', () => {
  beforeEach(async () => {
    api.failRoute('PATCH /me', 'network');
    await renderWithServices(<SettingsScreen />);
    await saveFirstName('Marianne');
    await waitFor(() => expect(screen.queryByLabelText('First name (optional)')).not.toBeOnTheScreen());
    await pressButton('Sign out');
  });

  test('signing out warns of the loss', async () => {
    expect(await screen.findByText(/1 change hasn’t been sent yet/)).toBeOnTheScreen();
    expect(useSessionStore.getState().status).toBe('signedIn');
  });

  test('"Sign out anyway" signs out', async () => {
    await pressButton('Sign out anyway');

    await expectSignedOut();
  });
});
