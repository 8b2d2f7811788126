import { buildCoupon, buildPointsEntry } from '@dev/api/builders';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { api } from '@/__tests__/support/api';
import { renderApp, renderWithServices } from '@/__tests__/support/render';
import { CardScreen } from '@/components/card/CardScreen';

const QR_LABEL = 'Your personal QR code';

function setAppState(appState) {
  AppState.currentState = appState;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState)));
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

async function renderCard() {
  const { adapters } = await renderWithServices(<CardScreen />);
  await screen.findByLabelText(QR_LABEL);
  return adapters;
}

test('no code is drawn without a token', async () => {
  api.failRoute('GET /me/token', 'network');
  await renderWithServices(<CardScreen />);

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByLabelText(QR_LABEL)).toBeNull();
});

test('a code that has not loaded cannot be replaced', async () => {
  api.failRoute('GET /me/token', 'network');
  await renderWithServices(<CardScreen />);

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByRole('button', { name: 'Replace my card code' })).toBeNull();
});

test('shows the balance and the number of active coupons', async () => {
  api.data.pointsEntries = [buildPointsEntry({ delta: 340 })];
  api.data.coupons = ['activated', 'activated', 'used_up'].map((state) => buildCoupon({ state }));
  await renderCard();

  expect(await screen.findByLabelText('340 points')).toBeOnTheScreen();
  expect(await screen.findByLabelText('2 active coupons')).toBeOnTheScreen();
});

test('one tap activates the waiting coupons', async () => {
  api.data.coupons = [buildCoupon(), buildCoupon()];
  await renderCard();

  await userEvent.press(await screen.findByRole('button', { name: 'Activate the waiting coupons' }));

  expect(await screen.findByLabelText('2 active coupons')).toBeOnTheScreen();
});

test('an activation that cannot be sent says that the till cannot see it', async () => {
  api.data.coupons = [buildCoupon()];
  await renderCard();
  const button = await screen.findByRole('button', { name: 'Activate the waiting coupons' });
  api.failRoute('*', 'network');

  await userEvent.press(button);

  expect(await screen.findByText(/The till can’t see 1 coupon yet/)).toBeOnTheScreen();
});

test('the display is at full brightness while Card is shown', async () => {
  const { brightness } = await renderCard();

  expect(brightness.isMaximized).toBe(true);
});

test('switching tab restores the brightness', async () => {
  const { adapters } = await renderApp('/card');
  await screen.findByLabelText(QR_LABEL);

  await userEvent.press(screen.getByRole('tab', { name: 'Home' }));

  await waitFor(() => expect(adapters.brightness.isMaximized).toBe(false));
});

test.each(['inactive', 'background'])('app state "%s" restores the brightness', async (appState) => {
  const { brightness } = await renderCard();

  setAppState(appState);

  await waitFor(() => expect(brightness.isMaximized).toBe(false));
});

test('the code still shows when the brightness call rejects', async () => {
  const { brightness, crashReporter } = await renderCard();
  jest.spyOn(brightness, 'maximize').mockRejectedValue(new Error('No current activity'));
  const reportError = jest.spyOn(crashReporter, 'reportError').mockImplementation(() => {});

  setAppState('inactive');
  setAppState('active');

  await waitFor(() => expect(reportError).toHaveBeenCalled());
  expect(screen.getByLabelText(QR_LABEL)).toBeOnTheScreen();
});
