import { createFakeAdapters } from '@dev/adapters/fakeAdapters';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createServices, type Services } from '@/services';
import { fetchMergedLists } from '@/services/cache/listCache';
import { queryKeys } from '@/services/cache/queryKeys';
import { useSessionStore } from '@/stores/sessionStore';
import { useWriteQueueStore } from '@/stores/writeQueueStore';

import { api } from './api';

let stopSync = () => {};
afterEach(() => stopSync());

/** Starts the services as an app launch does: with nothing in memory, and whatever is in storage. */
export async function launchServices(instrumentServices?: (services: Services) => void): Promise<Services> {
  stopSync();
  useWriteQueueStore.setState(useWriteQueueStore.getInitialState(), true);
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  const services = createServices(createFakeAdapters(api.url));
  instrumentServices?.(services);
  await services.session.restore();
  stopSync = services.startSync();
  return services;
}

export async function launchSignedIn(): Promise<Services> {
  const services = await launchServices();
  await services.session.signIn(api.startSession());
  return services;
}

export function fetchListsIntoCache({ api: client, queryClient }: Services) {
  return queryClient.fetchQuery({
    queryKey: queryKeys.lists,
    queryFn: () => fetchMergedLists(client, queryClient),
    staleTime: 0,
  });
}

export const getQueuedWrites = () => useWriteQueueStore.getState().writes;

export async function readStorageText(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
