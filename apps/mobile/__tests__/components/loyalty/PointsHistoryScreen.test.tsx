import { buildPointsEntry } from '@dev/api/builders';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { renderWithServices } from '@/__tests__/support/render';
import { PointsHistoryScreen } from '@/components/loyalty/PointsHistoryScreen';

test('signs credits and debits', async () => {
  api.data.pointsEntries = [
    buildPointsEntry({ delta: -150, reason: 'reward' }),
    buildPointsEntry({ delta: 1200 }),
  ];
  await renderWithServices(<PointsHistoryScreen />);

  expect(await screen.findByText('−150')).toBeOnTheScreen();
  expect(screen.getByText('+1,200')).toBeOnTheScreen();
});

test('names an entry without a title by its reason', async () => {
  api.data.pointsEntries = [buildPointsEntry({ reason: 'void', title: null })];
  await renderWithServices(<PointsHistoryScreen />);

  expect(await screen.findByText('Cancelled shop')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  api.data.pageSize = 1;
  api.data.pointsEntries = [buildPointsEntry({ title: 'Newer' }), buildPointsEntry({ title: 'Older' })];
  await renderWithServices(<PointsHistoryScreen />);

  expect(await screen.findByText('Older')).toBeOnTheScreen();
});

test('offers a retry when the next page fails', async () => {
  api.data.pageSize = 1;
  api.data.pointsEntries = [buildPointsEntry({ title: 'Newer' }), buildPointsEntry({ title: 'Older' })];
  const releaseFirstPage = api.delayRoute('GET /me/points');
  await renderWithServices(<PointsHistoryScreen />);
  await waitFor(() => expect(api.getRequests('GET /me/points')).toHaveLength(1));
  const restoreRoute = api.failRoute('GET /me/points');
  releaseFirstPage();
  const loadMoreButton = await screen.findByRole('button', { name: 'Load more' });

  restoreRoute();
  await userEvent.press(loadMoreButton);

  expect(await screen.findByText('Older')).toBeOnTheScreen();
});
