import { buildOffer } from '@dev/api/builders';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { api } from '@/__tests__/support/api';
import { renderApp } from '@/__tests__/support/render';
import { useSheetStore } from '@/stores/sheetStore';

const INVITE_PATH = '/join/K7MQ4XWP';

const findInviteCode = () => screen.findByDisplayValue('K7MQ4XWP');
const finishSetup = async () => userEvent.press(await screen.findByRole('button', { name: 'Start saving' }));
const getSheetCount = () => useSheetStore.getState().sheetIds.length;

test('an invite link opens the join screen on a cold start', async () => {
  await renderApp(INVITE_PATH);
  expect(await findInviteCode()).toBeOnTheScreen();
});

test('an invite link waits for the sign-in', async () => {
  const { services } = await renderApp(INVITE_PATH, { shouldSignIn: false });
  await screen.findByLabelText('E-mail address');
  await act(() => services.session.signIn(api.startSession()));
  expect(await findInviteCode()).toBeOnTheScreen();
});

test('an invite link on a cold start waits for the setup', async () => {
  api.data.profile.isSetupComplete = false;
  await renderApp(INVITE_PATH);
  await finishSetup();
  expect(await findInviteCode()).toBeOnTheScreen();
});

test('an invite link opened during the setup waits for it', async () => {
  api.data.profile.isSetupComplete = false;
  await renderApp();
  await screen.findByRole('button', { name: 'Start saving' });
  act(() => router.navigate(INVITE_PATH));
  await finishSetup();
  expect(await findInviteCode()).toBeOnTheScreen();
});

test('a tapped notification closes the sheet of the screen that it covers', async () => {
  const offer = buildOffer();
  api.data.offers = [offer];
  const { adapters } = await renderApp(`/offers?offerId=${offer.id}`);
  await waitFor(() => expect(getSheetCount()).toBe(1));

  act(() => adapters.notifications.emitTap({ id: 'notification-1', path: '/loyalty' }));

  await waitFor(() => expect(getSheetCount()).toBe(0));
});
