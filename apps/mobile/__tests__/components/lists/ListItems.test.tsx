import { buildCoupon, buildList, buildOffer, buildRecipe } from '@dev/api/builders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/__tests__/support/actions';
import { api } from '@/__tests__/support/api';
import { buildItems, buildNumberedItems, getServerItems, renderList } from '@/__tests__/support/lists';
import { emitStreamEvent } from '@/__tests__/support/sockets';
import * as quantity from '@/utils/quantity';

const PUT_ITEM = 'PUT /lists/:id/items/:itemId';

const renderItems = (...items) => renderList(buildList({ items: buildItems(items) }));
const getItem = (text) => screen.getByRole('checkbox', { name: new RegExp(`^${text}(,|$)`) });
const tapItem = (text, pageY = 0) => fireEvent.press(getItem(text), { nativeEvent: { pageY } });
const deleteItem = (text) =>
  fireEvent(getItem(text), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

afterEach(() => jest.restoreAllMocks());

describe('with 300 items', () => {
  beforeEach(() => renderList(buildList({ items: buildNumberedItems(300) })));

  test('mounts only the rows near the viewport', () => {
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  });

  test('shows a tick before any request', () => {
    tapItem('Item 0');

    expect(getItem('Item 0')).toBeChecked();
    expect(api.getRequests(PUT_ITEM)).toHaveLength(0);
  });

  test('re-renders only the ticked row, up to the server’s confirmation', async () => {
    await screen.findByText('To buy · 300');
    // The row stays in place while the clock is stopped, so no other row scrolls into view.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    // Each render of a row formats its label once.
    const formatItemLabel = jest.spyOn(quantity, 'formatItemLabel');

    tapItem('Item 0');
    await waitFor(() => expect(getItem('Item 0')).toHaveAccessibleName('Item 0'), { interval: 1 });
    jest.useRealTimers();

    expect(new Set(formatItemLabel.mock.calls.map(([item]) => item.text))).toEqual(new Set(['Item 0']));
  });
});

describe('ticking', () => {
  beforeEach(async () => {
    await renderItems('Milk', 'Bread');
    jest.spyOn(performance, 'now').mockReturnValue(1000);
  });

  test('keeps the row in place at first', () => {
    tapItem('Milk');

    expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Milk/);
  });

  test('then moves the row to the ticked group', async () => {
    tapItem('Milk');

    expect(await screen.findByText('Ticked · 1')).toBeOnTheScreen();
  });

  test('ignores a second tap at the same position, whichever row is there', () => {
    tapItem('Milk', 200);
    tapItem('Bread', 202);

    expect(getItem('Bread')).not.toBeChecked();
  });

  test('accepts quick taps on different rows', () => {
    tapItem('Milk', 200);
    tapItem('Bread', 252);

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});

test('marks an edit until it is sent', async () => {
  await renderItems('Milk');
  const releaseResponse = api.delayRoute(PUT_ITEM);

  tapItem('Milk');
  expect(getItem('Milk')).toHaveAccessibleName('Milk, Not sent yet');
  releaseResponse();

  await waitFor(() => expect(getItem('Milk')).toHaveAccessibleName('Milk'));
});

test('names the member whose tick arrives on the stream', async () => {
  const list = buildList({ items: buildItems(['Milk']) });
  list.members.push({ userId: 'jonas', firstName: 'Jonas', role: 'member' });
  await renderList(list);

  const tickedItem = { ...list.items[0], ticked: true, tickedBy: 'jonas', revision: 2 };
  act(() => emitStreamEvent(`/lists/${list.id}/stream`, 'item', tickedItem));

  expect(await screen.findByRole('checkbox', { name: 'Milk, Ticked by Jonas' })).toBeChecked();
});

test('Undo restores a deleted item', async () => {
  await renderItems('Milk');
  deleteItem('Milk');
  await waitFor(() => expect(getServerItems()).toEqual([]));

  await pressButton('Undo');

  await waitFor(() => expect(getServerItems()).toMatchObject([{ text: 'Milk' }]));
});

test('Undo restores the cleared items, still ticked', async () => {
  await renderItems({ text: 'Milk', ticked: true }, 'Bread', { text: 'Eggs', ticked: true });
  await pressButton('Clear ticked');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);

  await pressButton('Undo');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

describe('editing', () => {
  beforeEach(async () => {
    await renderItems('Milk');
    await pressButton('Edit or delete Milk');
  });

  test('sends only the changed field', async () => {
    fireEvent.changeText(screen.getByLabelText('Quantity (optional)'), '2 l');
    await pressButton('Save');

    await waitFor(() =>
      expect(api.getRequests(PUT_ITEM)).toMatchObject([
        { body: { quantity: '2 l', changedFields: ['quantity'] } },
      ]),
    );
  });

  test('refuses an empty text', async () => {
    fireEvent.changeText(screen.getByLabelText('Item'), '  ');
    await pressButton('Save');

    expect(await screen.findByText('Say what to buy.')).toBeOnTheScreen();
  });

  test('says when a member has deleted the item meanwhile', async () => {
    const [list] = api.data.lists;
    act(() =>
      emitStreamEvent(`/lists/${list.id}/stream`, 'item', { ...list.items[0], deleted: true, revision: 2 }),
    );
    await screen.findByText('Nothing on this list yet');

    fireEvent.changeText(screen.getByLabelText('Item'), 'Oat milk');
    await pressButton('Save');

    expect(await screen.findByText('Another member has just deleted that item.')).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    fireEvent.changeText(screen.getByLabelText('Item'), 'Oat milk');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('offers and coupons', () => {
  beforeEach(() => {
    api.data.offers = [
      buildOffer({ title: 'Ripe avocado', keywords: ['avocado'], offerPriceCents: 89, savingCents: 60 }),
    ];
    api.data.coupons = [
      buildCoupon({ title: 'Ground coffee', keywords: ['coffee'], productRefs: ['C1'], valueCents: 100 }),
      buildCoupon({ title: 'Green tea', keywords: ['tea'], productRefs: ['T1'] }),
    ];
  });

  test('the header estimates the saving on the open items', async () => {
    await renderItems({ text: 'Avocados', quantity: '2' }, 'Coffee', { text: 'Tea', ticked: true });

    expect(await screen.findByText('Save about € 2.20')).toBeOnTheScreen();
  });

  test('one tap activates the matching coupons only', async () => {
    await renderItems('Coffee');

    await pressButton('Activate 1 coupon');

    await screen.findByText('1 coupon activated');
    expect(api.data.coupons.map(({ state }) => state)).toEqual(['activated', 'available']);
  });

  test('an activation made offline waits for a connection', async () => {
    await renderItems('Coffee');
    api.failRoute('POST /coupons/:id/activate', 'network');

    await pressButton('Activate 1 coupon');

    expect(screen.getByText('1 coupon waiting for connection')).toBeOnTheScreen();
  });

  test('a tag opens its offer', async () => {
    await renderItems('Avocados');

    await pressButton('On offer € 0.89: Ripe avocado');

    expect(await screen.findByRole('heading', { name: 'Ripe avocado' })).toBeOnTheScreen();
  });

  test('an offer opened from its item cannot be added again', async () => {
    await renderItems('Avocados');

    await pressButton('On offer € 0.89: Ripe avocado');

    await screen.findByRole('heading', { name: 'Ripe avocado' });
    expect(screen.queryByRole('button', { name: /^Add to list/ })).not.toBeOnTheScreen();
  });

  test('an item whose offer is over says so', async () => {
    await renderItems({ text: 'Strawberries', sourceType: 'offer', sourceId: 'ended-offer' });

    expect(await screen.findByText('Offer has ended')).toBeOnTheScreen();
  });
});

test('an ingredient names its recipe', async () => {
  api.data.recipes = [buildRecipe({ title: 'Tomato spaghetti' })];
  await renderItems({ text: 'Pasta', sourceType: 'recipe', sourceId: api.data.recipes[0].id });

  expect(await screen.findByText('For Tomato spaghetti')).toBeOnTheScreen();
});
