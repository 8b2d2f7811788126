import { buildList, buildListItem } from '@dev/api/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { api } from '@/__tests__/support/api';
import { getQueuedWrites, launchServices, launchSignedIn } from '@/__tests__/support/services';
import { queryKeys } from '@/services/cache/queryKeys';
import { createListActions } from '@/services/sync/listActions';
import { getRetryDelay, MAX_QUEUED_WRITES } from '@/services/sync/writeQueue';
import { useSessionStore } from '@/stores/sessionStore';
import { useWriteQueueStore } from '@/stores/writeQueueStore';

const PUT_ITEM = 'PUT /lists/:id/items/:itemId';
const MILK = { text: 'Milk', quantity: null };

let list;
beforeEach(() => {
  list = buildList();
  api.data.lists = [list];
});

const getServerTexts = () => list.items.filter((item) => !item.deleted).map((item) => item.text);
const waitForEmptyQueue = () => waitFor(() => expect(getQueuedWrites()).toEqual([]));
const waitForAttempt = () => waitFor(() => expect(api.getRequests(PUT_ITEM)).not.toEqual([]));

async function launchWithActions() {
  const services = await launchSignedIn();
  return { ...services, actions: createListActions(services.writeQueue) };
}

test('writes are sent in the order in which they were made', async () => {
  const { actions } = await launchWithActions();
  const listId = actions.createList('Party');
  actions.addItems(listId, [MILK, { text: 'Eggs', quantity: '6' }]);
  await waitForEmptyQueue();
  expect(api.data.lists[1].items.map((item) => item.text)).toEqual(['Milk', 'Eggs']);
});

test.each([401, 408, 429, 500, 503])('status %i keeps the write', async (status) => {
  const { actions } = await launchWithActions();
  const recover = api.failRoute(PUT_ITEM, { status, code: 'failure' });
  actions.addItems(list.id, [MILK]);
  await waitFor(() => expect(api.getRequests(PUT_ITEM).length).toBeGreaterThan(1));
  recover();
  await waitFor(() => expect(getServerTexts()).toEqual(['Milk']));
});

test('any other 4xx drops the write and records its item and reason', async () => {
  const { actions } = await launchWithActions();
  api.failRoute(PUT_ITEM, { status: 409, code: 'list_full' });
  actions.addItems(list.id, [MILK]);
  await waitForEmptyQueue();
  expect(useWriteQueueStore.getState().rejectedWrites).toMatchObject([
    { write: { edit: MILK }, errorCode: 'list_full' },
  ]);
});

test('a rejected write does not block the next one', async () => {
  const { actions } = await launchWithActions();
  actions.addItems('deleted-list', [{ text: 'Tea', quantity: null }]);
  actions.addItems(list.id, [MILK]);
  await waitFor(() => expect(getServerTexts()).toEqual(['Milk']));
});

test('a rejected list write invalidates the lists and no other resource', async () => {
  const { actions, queryClient } = await launchWithActions();
  const keys = [queryKeys.lists, queryKeys.offers(null)];
  keys.forEach((queryKey) => queryClient.setQueryData(queryKey, []));
  actions.addItems('deleted-list', [MILK]);
  await waitForEmptyQueue();
  expect(keys.map((queryKey) => queryClient.getQueryState(queryKey).isInvalidated)).toEqual([true, false]);
});

test('deleting a list that is already gone is not a rejection', async () => {
  const { actions } = await launchWithActions();
  actions.deleteList(buildList());
  await waitForEmptyQueue();
  expect(useWriteQueueStore.getState().rejectedWrites).toEqual([]);
});

test('the queue survives a restart', async () => {
  const { actions } = await launchWithActions();
  api.failRoute(PUT_ITEM, 'network');
  actions.addItems(list.id, [MILK]);
  await waitForAttempt();
  await launchServices();
  expect(getQueuedWrites()).toMatchObject([{ edit: MILK }]);
});

test('a queue stored in format version 1 is sent', async () => {
  await launchSignedIn();
  const writes = [{ kind: 'renameList', listId: list.id, name: 'Party' }];
  const state = { ownerId: api.data.profile.id, writes, rejectedWrites: [] };
  await AsyncStorage.setItem('writeQueue', JSON.stringify({ version: 1, state }));
  await launchServices();
  await waitFor(() => expect(list.name).toBe('Party'));
});

test('a queue in an unknown format is left in storage', async () => {
  const json = JSON.stringify({ version: 2, state: {} });
  await AsyncStorage.setItem('writeQueue', json);
  await expect(launchServices()).rejects.toThrow('format version 2');
  expect(await AsyncStorage.getItem('writeQueue')).toBe(json);
});

test('a return to the foreground sends the queue without a connectivity event', async () => {
  const { actions, writeQueue } = await launchWithActions();
  writeQueue.pause();
  actions.addItems(list.id, [MILK]);
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onAppStateChange('active');
  await waitFor(() => expect(getServerTexts()).toEqual(['Milk']));
});

describe('after the session has expired', () => {
  let session;
  beforeEach(async () => {
    const services = await launchWithActions();
    session = services.session;
    api.expireSession();
    services.actions.addItems(list.id, [MILK]);
    await waitFor(() => expect(useSessionStore.getState().status).toBe('expired'));
  });

  test("the same shopper's sign-in sends the queue", async () => {
    await session.signIn(api.startSession());
    await waitFor(() => expect(getServerTexts()).toEqual(['Milk']));
  });

  test("another shopper's sign-in discards the queue", async () => {
    await session.signIn({ ...api.startSession(), userId: 'another-shopper' });
    expect(getQueuedWrites()).toEqual([]);
    expect(getServerTexts()).toEqual([]);
  });
});

describe('while nothing is sent', () => {
  const item = buildListItem();
  let actions;
  beforeEach(async () => {
    const services = await launchWithActions();
    services.writeQueue.pause();
    actions = services.actions;
  });

  test('a later edit of the same field replaces the queued one', () => {
    actions.changeItems(list.id, [item], { ticked: true });
    actions.changeItems(list.id, [item], { ticked: false });
    expect(getQueuedWrites()).toMatchObject([{ edit: { ticked: false } }]);
  });

  test('edits of different fields stay separate', () => {
    actions.changeItems(list.id, [item], { quantity: '2' });
    actions.changeItems(list.id, [item], { ticked: true });
    expect(getQueuedWrites().map((write) => write.edit.changedFields)).toEqual([['quantity'], ['ticked']]);
  });

  test('writes past the limit are refused as a whole', () => {
    expect(actions.addItems(list.id, Array(MAX_QUEUED_WRITES + 1).fill(MILK))).toBe(false);
    expect(getQueuedWrites()).toEqual([]);
  });

  test("a full queue of the largest writes fits one of Android's rows", async () => {
    const largestItem = { text: '🍓'.repeat(80), quantity: '🍓'.repeat(40), sourceId: list.id };
    actions.addItems(list.id, Array(MAX_QUEUED_WRITES).fill({ ...largestItem, sourceType: 'recipe' }));
    await waitFor(async () => expect(await AsyncStorage.getItem('writeQueue')).toContain('🍓'));
    expect(Buffer.byteLength(await AsyncStorage.getItem('writeQueue'))).toBeLessThan(1_800_000);
  });
});

test.each([
  [1, 500, 1_000],
  [4, 4_000, 8_000],
  [10_000, 30_000, 60_000],
])('after %i failures the retry delay lies between %i and %i ms', (failureCount, minimum, maximum) => {
  const delay = getRetryDelay(failureCount);
  expect(delay).toBeGreaterThanOrEqual(minimum);
  expect(delay).toBeLessThanOrEqual(maximum);
});
