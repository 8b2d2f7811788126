import { buildList, buildListItem } from '@dev/api/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { api } from '@/__tests__/support/api';
import { getQueuedWrites, launchServices } from '@/__tests__/support/services';
import { createListActions } from '@/services/sync/listActions';
import { useSessionStore } from '@/stores/sessionStore';

const PUT_ITEM = 'PUT /lists/:id/items/:itemId';
const WAIT_OPTIONS = { interval: 2 };

/** Each starts a fault and returns the function that ends it. */
const FAULTS = {
  none: () => () => {},
  timeout: () => api.failRoute('*', 'network'),
  lostResponse: () => api.failRoute(PUT_ITEM, 'lost-response'),
  serverError: () => api.failRoute('*', { status: 503, code: 'service_unavailable' }),
  expiredAccessToken: () => {
    api.expireAccessToken();
    return () => {};
  },
  expiredSession: () => {
    api.expireSession();
    return () => {};
  },
};

const stepArbitrary = fc.record({
  edit: fc.oneof(
    fc.record({ newText: fc.constantFrom('Milk', 'Eggs', 'Tea') }),
    fc.record({
      itemIndex: fc.nat(1),
      changes: fc.oneof(
        fc.record({ ticked: fc.boolean() }),
        fc.record({ deleted: fc.boolean() }),
        fc.record({ quantity: fc.constantFrom('1', '2') }),
      ),
    }),
  ),
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  isRestarted: fc.boolean(),
});

const getContents = (items) =>
  items.map(({ text, quantity, ticked, deleted }) => ({ text, quantity, ticked, deleted }));

let pendingRequestCount = 0;

function countPendingRequests(services) {
  const { putItem } = services.api;
  services.api.putItem = (...parameters) => {
    pendingRequestCount += 1;
    return putItem(...parameters).finally(() => (pendingRequestCount -= 1));
  };
}

/** Waits until the queue has emptied or is backing off. */
async function waitUntilIdle() {
  await new Promise((resolve) => setTimeout(resolve));
  await waitFor(() => expect(pendingRequestCount).toBe(0), WAIT_OPTIONS);
}

test('any mix of timeouts, 5xx, 401 and restarts delivers every edit', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 3, maxLength: 10 }),
    async (steps) => {
      api.reset();
      await AsyncStorage.clear();
      const expectedItems = [buildListItem({ text: 'Bread' }), buildListItem({ text: 'Jam' })];
      const list = buildList({ items: structuredClone(expectedItems) });
      api.data.lists = [list];
      let services = await launchServices(countPendingRequests);
      await services.session.signIn(api.startSession());

      for (const { edit, fault, isRestarted } of steps) {
        const endFault = FAULTS[fault]();
        const actions = createListActions(services.writeQueue);
        if (edit.newText) {
          actions.addItems(list.id, [{ text: edit.newText, quantity: null }]);
          expectedItems.push(buildListItem({ text: edit.newText }));
        } else {
          actions.changeItems(list.id, [expectedItems[edit.itemIndex]], edit.changes);
          Object.assign(expectedItems[edit.itemIndex], edit.changes);
        }
        await waitUntilIdle();
        if (isRestarted) {
          services = await launchServices(countPendingRequests);
          await waitUntilIdle();
        }
        endFault();
        if (useSessionStore.getState().status === 'expired') {
          await services.session.signIn(api.startSession());
        }
      }

      await waitFor(() => {
        services.writeQueue.flush();
        expect(getQueuedWrites()).toEqual([]);
      }, WAIT_OPTIONS);
      expect(getContents(list.items)).toEqual(getContents(expectedItems));
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 30 });
});
