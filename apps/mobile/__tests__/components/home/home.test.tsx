import {
  buildCampaign,
  buildCoupon,
  buildNotification,
  buildPointsEntry,
  buildRedemption,
  buildReward,
} from '@dev/api/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import HomeScreen from '@/app/(shopper)/(tabs)/index';

import { api } from '../../support/api';
import { renderApp, renderWithServices } from '../../support/render';

const renderHome = () => renderWithServices(<HomeScreen />);

test('a new account has saved nothing and has no points', async () => {
  await renderHome();
  expect(await screen.findByText('€ 0.00 saved')).toBeOnTheScreen();
  expect(await screen.findByText('0 points')).toBeOnTheScreen();
});

test('shows the total savings', async () => {
  api.data.redemptions = [buildRedemption({ savedCents: 2340 })];
  await renderHome();
  expect(await screen.findByText('€ 23.40 saved')).toBeOnTheScreen();
});

test('a double tap opens one screen', async () => {
  await renderApp('/');
  const badge = await screen.findByRole('button', { name: /Savings history/ });
  fireEvent.press(badge);
  fireEvent.press(badge);
  await screen.findByText('No savings yet');
  expect(screen.getAllByLabelText('Back', { includeHiddenElements: true })).toHaveLength(1);
});

test('names the year of an old account', async () => {
  api.data.profile.createdAt = '2024-10-15T10:00:00Z';
  await renderHome();
  expect(await screen.findByText('Since October 2024')).toBeOnTheScreen();
});

test('greets a shopper without a first name', async () => {
  api.data.profile.firstName = null;
  await renderHome();
  await screen.findByText(/^Since /);
  expect(screen.getByRole('heading', { name: 'Hello' })).toBeOnTheScreen();
});

test('counts the rewards that the balance covers', async () => {
  api.data.pointsEntries = [buildPointsEntry({ delta: 300 })];
  api.data.rewards = [150, 300, 301].map((pointCost) => buildReward({ pointCost }));
  await renderHome();
  expect(await screen.findByText('2 rewards ready')).toBeOnTheScreen();
});

test('features three coupons', async () => {
  api.data.coupons = Array.from({ length: 5 }, () => buildCoupon());
  await renderHome();
  expect(await screen.findAllByText('Ground coffee')).toHaveLength(3);
});

test('points to the offers when there are no coupons', async () => {
  await renderHome();
  expect(await screen.findByText('Browse offers')).toBeOnTheScreen();
});

test('the bell names the unread count', async () => {
  api.data.notifications = [buildNotification(), buildNotification({ isRead: true })];
  await renderHome();
  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('keeps the other sections when the coupons fail to load', async () => {
  api.data.campaigns = [buildCampaign()];
  api.failRoute('GET /coupons');
  await renderHome();
  expect(await screen.findByText(/^Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByText('Breakfast club')).toBeOnTheScreen();
});

test('recovers from a failed load with a retry', async () => {
  const restoreRoute = api.failRoute('GET /me/savings');
  await renderHome();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  restoreRoute();
  fireEvent.press(retryButton);
  expect(await screen.findByText('€ 0.00 saved')).toBeOnTheScreen();
});
