import { buildCampaign, buildPointsEntry, buildReward, buildVoucher } from '@dev/api/builders';
import { getRelativeDate } from '@dev/api/dates';
import { screen, userEvent } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderApp, renderWithServices } from '@/__tests__/support/render';
import { LoyaltyScreen } from '@/components/loyalty/LoyaltyScreen';

test('shows the balance with a thousands separator', async () => {
  api.data.pointsEntries = [buildPointsEntry({ delta: 1250 })];
  await renderWithServices(<LoyaltyScreen />);

  expect(await screen.findByText('1,250 points')).toBeOnTheScreen();
});

test('lists the running campaigns', async () => {
  api.data.campaigns = [buildCampaign({ title: 'Breakfast club' })];
  await renderWithServices(<LoyaltyScreen />);

  expect(await screen.findByText('Breakfast club')).toBeOnTheScreen();
});

test.each([
  ['issued', 'Your vouchers', 'Ready'],
  ['used', 'Past vouchers', 'Used'],
  ['expired', 'Past vouchers', 'Expired'],
])('shows a voucher in state %s under "%s" as "%s"', async (state, heading, tag) => {
  api.data.vouchers = [buildVoucher({ state })];
  await renderWithServices(<LoyaltyScreen />);

  expect(await screen.findByText(tag)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /vouchers/ })).toHaveTextContent(heading);
});

test('shows an issued voucher past its date as expired before the nightly job runs', async () => {
  api.data.vouchers = [buildVoucher({ validTo: getRelativeDate(-1) })];
  await renderWithServices(<LoyaltyScreen />);

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

test('says so when there are no rewards', async () => {
  await renderWithServices(<LoyaltyScreen />);

  expect(await screen.findByText('No rewards right now')).toBeOnTheScreen();
});

test('shows a skeleton until every part has loaded', async () => {
  const releaseResponses = api.delayRoute('GET /rewards');
  await renderWithServices(<LoyaltyScreen />);
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();

  releaseResponses();

  expect(await screen.findByText('0 points')).toBeOnTheScreen();
});

test('loads on retry after a failure', async () => {
  api.data.rewards = [buildReward({ title: 'Free croissant' })];
  const restoreRoute = api.failRoute('GET /rewards');
  await renderWithServices(<LoyaltyScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  restoreRoute();
  await userEvent.press(retryButton);

  expect(await screen.findByText('Free croissant')).toBeOnTheScreen();
});

test('opens the points history', async () => {
  await renderApp('/loyalty');

  await userEvent.press(await screen.findByRole('button', { name: 'Points history' }));

  expect(await screen.findByText('No points yet')).toBeOnTheScreen();
});
