import { buildList, buildListItem } from '@dev/api/builders';
import { waitFor } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import { fetchListsIntoCache, getQueuedWrites, launchSignedIn } from '@/__tests__/support/services';
import { cacheItem } from '@/services/cache/listCache';
import { queryKeys } from '@/services/cache/queryKeys';
import { createListActions } from '@/services/sync/listActions';

let list, services;
beforeEach(async () => {
  list = buildList({ items: ['Milk', 'Eggs', 'Tea'].map((text) => buildListItem({ text })) });
  api.data.lists = [list];
  services = await launchSignedIn();
  await fetchListsIntoCache(services);
});

const getCachedLists = () => services.queryClient.getQueryData(queryKeys.lists);
const getCachedItems = () => getCachedLists()[0].items.filter((item) => !item.deleted);

/** Confirms the writes of `makeEdits` while a response that predates them is in flight. */
async function editDuringFetch(makeEdits) {
  const releaseResponse = api.delayRoute('GET /lists');
  const olderFetch = fetchListsIntoCache(services);
  await waitFor(() => expect(api.getRequests('GET /lists')).toHaveLength(2));
  makeEdits(createListActions(services.writeQueue));
  await waitFor(() => expect(getQueuedWrites()).toEqual([]));
  releaseResponse();
  await olderFetch;
}

test('three ticks stay when an older response arrives', async () => {
  await editDuringFetch((actions) => {
    for (const item of getCachedItems()) actions.changeItems(list.id, [item], { ticked: true });
  });
  expect(getCachedItems().map((item) => item.ticked)).toEqual([true, true, true]);
});

test('an older response does not bring back a deleted item', async () => {
  await editDuringFetch((actions) => actions.changeItems(list.id, [getCachedItems()[0]], { deleted: true }));
  expect(getCachedItems().map((item) => item.text)).toEqual(['Eggs', 'Tea']);
});

test('an older response does not drop a new list', async () => {
  await editDuringFetch((actions) => actions.createList('Party'));
  expect(getCachedLists().map(({ name }) => name)).toEqual(['Weekly', 'Party']);
});

test('an older response does not bring back a deleted list', async () => {
  await editDuringFetch((actions) => actions.deleteList(list));
  expect(getCachedLists()).toEqual([]);
});

test('of two events that arrive out of order, the newer one stays', () => {
  cacheItem(services.queryClient, list.id, { ...list.items[0], quantity: '3', revision: 3 });
  cacheItem(services.queryClient, list.id, { ...list.items[0], quantity: '2', revision: 2 });
  expect(getCachedItems()[0].quantity).toBe('3');
});

test('a late event does not bring back an item that the latest snapshot lacks', () => {
  cacheItem(services.queryClient, list.id, buildListItem({ text: 'Jam', revision: list.revision }));
  expect(getCachedItems()).toHaveLength(3);
});
