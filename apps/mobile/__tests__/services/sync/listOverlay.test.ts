import { buildList, buildListItem, SHOPPER_ID } from '@dev/api/builders';

import { createListActions } from '@/services/sync/listActions';
import { applyListWrites } from '@/services/sync/listOverlay';

const milk = buildListItem({ text: 'Milk', createdAt: '2027-01-01T10:00:00Z' });
const eggs = buildListItem({ text: 'Eggs', createdAt: '2027-01-01T10:00:00.500000Z' });
const list = buildList({ items: [milk, eggs] });

let writes;
const actions = createListActions({ enqueue: (newWrites) => writes.push(...newWrites) > 0 });
beforeEach(() => {
  writes = [];
});

const getItems = (serverItems = list.items) =>
  applyListWrites([{ ...list, items: serverItems }], writes, SHOPPER_ID)[0].items;

test("a queued tick keeps a member's newer quantity", () => {
  actions.changeItems(list.id, [milk], { ticked: true });
  expect(getItems([{ ...milk, quantity: '2 l' }])).toMatchObject([{ ticked: true, quantity: '2 l' }]);
});

test('only an edited item is marked as unsent', () => {
  actions.changeItems(list.id, [milk], { ticked: true });
  expect(getItems().map((item) => item.isUnsent)).toEqual([true, undefined]);
});

test('an item without a queued edit keeps its identity', () => {
  actions.changeItems(list.id, [milk], { ticked: true });
  expect(getItems()[1]).toBe(eggs);
});

test('a queued tick does not bring back an item that a member deleted', () => {
  actions.changeItems(list.id, [milk], { ticked: true });
  expect(getItems([eggs])).toEqual([eggs]);
});

test('a queued Undo restores the item at its index', () => {
  actions.changeItems(list.id, [milk], { deleted: false });
  expect(getItems([eggs]).map((item) => item.text)).toEqual(['Milk', 'Eggs']);
});

test('a queued creation yields to the copy that the server already has', () => {
  actions.addItems(list.id, [{ text: 'Tea', quantity: null }]);
  const serverItem = buildListItem({ id: writes[0].itemId, text: 'Green tea' });
  expect(getItems([serverItem])).toEqual([serverItem]);
});

test('a list created offline holds its queued items', () => {
  actions.addItems(actions.createList('Party'), [{ text: 'Crisps', quantity: null }]);
  expect(applyListWrites([], writes, SHOPPER_ID)).toMatchObject([
    { name: 'Party', items: [{ text: 'Crisps' }] },
  ]);
});

test('a queued deletion hides the list', () => {
  actions.deleteList(list);
  expect(applyListWrites([list], writes, SHOPPER_ID)).toEqual([]);
});
