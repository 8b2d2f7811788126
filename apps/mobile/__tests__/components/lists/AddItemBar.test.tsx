import { buildList, buildOffer } from '@dev/api/builders';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { buildItems, buildNumberedItems, getServerItems, renderList } from '@/__tests__/support/lists';
import { useListUsageStore } from '@/stores/listUsageStore';
import { erasePersonalStores } from '@/stores/persistedStore';

const getField = () => screen.getByLabelText('Add an item');
const typeInput = (input) => fireEvent.changeText(getField(), input);

function submitInput(input) {
  typeInput(input);
  fireEvent(getField(), 'submitEditing');
}

test('stores the typed quantity apart from the text', async () => {
  await renderList();

  submitInput('2 x eggs');

  await waitFor(() => expect(getServerItems()).toMatchObject([{ text: 'eggs', quantity: '2' }]));
});

test('accepts 80 code points', async () => {
  await renderList();

  submitInput('🥛'.repeat(80));

  await waitFor(() => expect(getServerItems()).toHaveLength(1));
});

test.each([
  ['81 characters', 0, 'a'.repeat(81), 'Use at most 80 characters.'],
  ['item 301', 300, 'Milk', /^Weekly is full: a list holds up to 300 items/],
])('refuses %s and keeps the typed text', async (_title, itemCount, input, expectedMessage) => {
  await renderList(buildList({ items: buildNumberedItems(itemCount) }));

  submitInput(input);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue(input);
});

test('does not add an open item twice', async () => {
  await renderList(buildList({ items: buildItems(['Milk']) }));

  submitInput('milk');

  expect(screen.getByText('milk is already on this list')).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

test('an empty list offers common groceries in one tap', async () => {
  await renderList();

  await userEvent.press(screen.getByRole('button', { name: 'Add Bread' }));

  await waitFor(() => expect(getServerItems()).toMatchObject([{ text: 'Bread' }]));
});

test('suggests an earlier item after it has been cleared', async () => {
  await renderList();
  submitInput('Oat milk');
  await userEvent.press(await screen.findByRole('checkbox'));
  await userEvent.press(await screen.findByRole('button', { name: 'Clear ticked' }));

  typeInput('mi');

  expect(screen.getByRole('button', { name: 'Add Oat milk' })).toBeOnTheScreen();
});

test('forgets the earlier items with the other personal data', async () => {
  await renderList();
  submitInput('Oat milk');

  await erasePersonalStores();

  expect(useListUsageStore.getState().itemHistory).toEqual([]);
});

test('adds a suggested offer with the typed quantity', async () => {
  const offer = buildOffer({ title: 'Ripe avocado', offerPriceCents: 89 });
  api.data.offers = [offer];
  await renderList();

  typeInput('3 avo');
  await userEvent.press(await screen.findByRole('button', { name: 'Add Ripe avocado, on offer for € 0.89' }));

  await waitFor(() =>
    expect(getServerItems()).toMatchObject([{ text: 'Ripe avocado', quantity: '3', sourceId: offer.id }]),
  );
});
