import { buildPointsEntry, buildReward } from '@dev/api/builders';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderWithServices } from '@/__tests__/support/render';
import { LoyaltyScreen } from '@/components/loyalty/LoyaltyScreen';
import { setOffline } from '@/stores/connectionStore';

const REDEEM_ROUTE = 'POST /rewards/:id/redeem';
const REDEEM_LABEL = 'Redeem Free croissant';
const CONFIRM_LABEL = 'Redeem for 150 points';

async function renderWithBalance(balance, rewardOverrides = {}) {
  api.data.pointsEntries = [buildPointsEntry({ delta: balance })];
  api.data.rewards = [buildReward({ title: 'Free croissant', pointCost: 150, ...rewardOverrides })];
  await renderWithServices(<LoyaltyScreen />);
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function redeemWithFault(fault) {
  const restoreRoute = api.failRoute(REDEEM_ROUTE, fault);
  await pressButton(REDEEM_LABEL);
  await pressButton(CONFIRM_LABEL);
  await screen.findByText(/We couldn’t confirm that/);
  restoreRoute();
}

test('disables Redeem below the cost and names the points missing', async () => {
  await renderWithBalance(100);

  expect(await screen.findByRole('button', { name: REDEEM_LABEL })).toBeDisabled();
  expect(screen.getByText('150 points · 50 to go')).toBeOnTheScreen();
});

test('enables Redeem at exactly the cost', async () => {
  await renderWithBalance(150);

  expect(await screen.findByRole('button', { name: REDEEM_LABEL })).toBeEnabled();
});

test('names the expiry before spending anything', async () => {
  await renderWithBalance(160, { validTo: '2099-03-28' });

  await pressButton(REDEEM_LABEL);

  expect(await screen.findByText('28 Mar 2099')).toBeOnTheScreen();
  expect(api.getRequests(REDEEM_ROUTE)).toEqual([]);
});

test('shows the voucher and the new balance after confirmation', async () => {
  await renderWithBalance(160);

  await pressButton(REDEEM_LABEL);
  await pressButton(CONFIRM_LABEL);

  await waitFor(() => expect(screen.queryByText('Redeem this reward?')).not.toBeOnTheScreen());
  expect(screen.getByText('Ready')).toBeOnTheScreen();
  expect(screen.getByText('10 points')).toBeOnTheScreen();
});

test('says that redeeming needs a connection', async () => {
  await renderWithBalance(160);
  await pressButton(REDEEM_LABEL);

  api.failRoute('*', 'network');
  act(() => setOffline(true));

  expect(await screen.findByText('You need a connection to redeem a reward.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeDisabled();
});

test('spends once when a lost response is retried', async () => {
  await renderWithBalance(400);
  await redeemWithFault('lost-response');

  await pressButton('Try again');

  await screen.findAllByText('Your voucher is ready: Free croissant');
  expect(api.data.vouchers).toHaveLength(1);
});

test('reuses the voucher id of an unconfirmed request after the sheet was closed', async () => {
  await renderWithBalance(400);
  await redeemWithFault({ status: 503, code: 'service_unavailable' });
  await pressButton('Cancel');

  await pressButton(REDEEM_LABEL);
  await pressButton(CONFIRM_LABEL);

  await waitFor(() => expect(api.getRequests(REDEEM_ROUTE)).toHaveLength(2));
  const [firstRequest, secondRequest] = api.getRequests(REDEEM_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('issues a second voucher when the shopper redeems again after seeing the first', async () => {
  await renderWithBalance(400);
  await redeemWithFault('lost-response');
  await pressButton('Cancel');
  await screen.findByText('Ready');

  await pressButton(REDEEM_LABEL);
  await pressButton(CONFIRM_LABEL);

  await waitFor(() => expect(api.data.vouchers).toHaveLength(2));
});

test('explains a refusal when the points were spent on another phone', async () => {
  await renderWithBalance(160);
  await pressButton(REDEEM_LABEL);
  api.data.pointsEntries = [];

  await pressButton(CONFIRM_LABEL);

  expect(await screen.findByText('You don’t have enough points for this reward yet.')).toBeOnTheScreen();
});
