import { buildList, buildOffer } from '@dev/api/builders';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/actions';
import { api } from '@/__tests__/support/api';
import { buildItems, buildNumberedItems, getServerItems } from '@/__tests__/support/lists';
import { renderWithServices } from '@/__tests__/support/render';
import { AddToListButton } from '@/components/lists/AddToListButton';
import { MoveOfferSheet } from '@/components/lists/MoveOfferSheet';
import { RecentListCard } from '@/components/lists/RecentListCard';

const offer = buildOffer({ title: 'Strawberries', savingCents: 150 });

/** The last of `lists` must be the most recent one. */
async function renderButton(lists) {
  api.data.offers = [offer];
  api.data.lists = lists;
  await renderWithServices(
    <>
      <AddToListButton offer={offer} variant="icon" />
      <MoveOfferSheet />
      <RecentListCard />
    </>,
  );
  await screen.findByText(lists.at(-1)?.name ?? 'No lists yet');
}

const buildTwoLists = () => [buildList({ name: 'Party', updatedAt: '2020-01-01T00:00:00Z' }), buildList()];

test('adds to the most recent list and names it', async () => {
  await renderButton(buildTwoLists());

  await pressButton('Add to list: Strawberries');

  expect(screen.getByText('Added to Weekly')).toBeOnTheScreen();
  await waitFor(() => expect(getServerItems()).toMatchObject([{ sourceType: 'offer', sourceId: offer.id }]));
});

test("raises the estimate on Home's card", async () => {
  await renderButton([buildList()]);

  await pressButton('Add to list: Strawberries');

  expect(await screen.findByText('1 to buy · save about € 1.50')).toBeOnTheScreen();
});

test('creates a list if there is none', async () => {
  await renderButton([]);

  await pressButton('Add to list: Strawberries');

  await waitFor(() => expect(getServerItems('Shopping')).toHaveLength(1));
});

test('moves the offer to the list chosen afterwards', async () => {
  await renderButton(buildTwoLists());
  await pressButton('Add to list: Strawberries');

  await pressButton('Change list');
  await userEvent.press(await screen.findByRole('radio', { name: /Party/ }));

  await waitFor(() => expect([getServerItems('Party').length, getServerItems().length]).toEqual([1, 0]));
});

test('takes an open offer off the list', async () => {
  await renderButton([buildList({ items: buildItems([{ sourceType: 'offer', sourceId: offer.id }]) })]);

  await pressButton(/^On your list/);

  await waitFor(() => expect(getServerItems()).toEqual([]));
});

test('says when the list is full', async () => {
  await renderButton([buildList({ items: buildNumberedItems(300) })]);

  await pressButton('Add to list: Strawberries');

  expect(screen.getByText(/^Weekly is full/)).toBeOnTheScreen();
});
