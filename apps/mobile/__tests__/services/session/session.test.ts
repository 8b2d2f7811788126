import { buildList } from '@dev/api/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { api } from '@/__tests__/support/api';
import {
  fetchListsIntoCache,
  launchServices,
  launchSignedIn,
  readStorageText,
} from '@/__tests__/support/services';
import { queryKeys } from '@/services/cache/queryKeys';
import { useSessionStore } from '@/stores/sessionStore';

const getStatus = () => useSessionStore.getState().status;

async function launchWithCachedList() {
  api.data.lists = [buildList({ name: 'Secret party' })];
  const services = await launchSignedIn();
  await fetchListsIntoCache(services);
  await waitFor(async () => expect(await readStorageText()).toContain('Secret party'));
  return services;
}

test('a session survives a restart', async () => {
  await launchSignedIn();
  const services = await launchServices();
  await expect(services.api.fetchProfile()).resolves.toEqual(api.data.profile);
});

test('five parallel requests that get 401 share one refresh and all succeed', async () => {
  const services = await launchSignedIn();
  api.expireAccessToken();
  const profiles = await Promise.all(Array.from({ length: 5 }, services.api.fetchProfile));
  expect(profiles).toEqual(Array(5).fill(api.data.profile));
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test.each([
  ['network'],
  [{ status: 503, code: 'service_unavailable' }],
  [{ status: 429, code: 'rate_limited' }],
])('a refresh that fails with %j is retried with the same token', async (fault) => {
  const services = await launchSignedIn();
  api.expireAccessToken();
  const recover = api.failRoute('POST /auth/refresh', fault);
  await expect(services.api.fetchProfile()).rejects.toThrow();
  recover();
  await expect(services.api.fetchProfile()).resolves.toEqual(api.data.profile);
});

test('a 401 from the refresh expires the session', async () => {
  const services = await launchSignedIn();
  api.expireSession();
  await expect(services.api.fetchProfile()).rejects.toMatchObject({ status: 401 });
  expect(getStatus()).toBe('expired');
});

test('an expired session keeps its cache across a restart', async () => {
  const services = await launchWithCachedList();
  api.expireSession();
  await expect(services.api.fetchProfile()).rejects.toThrow();
  const { queryClient } = await launchServices();
  expect(getStatus()).toBe('expired');
  expect(queryClient.getQueryData(queryKeys.lists)).toHaveLength(1);
});

test("another shopper's sign-in erases the cache", async () => {
  const services = await launchWithCachedList();
  await services.session.signIn({ ...api.startSession(), userId: 'another-shopper' });
  expect(await readStorageText()).not.toContain('Secret party');
});

test('after a sign-out, storage holds neither data, tokens nor the id of the shopper', async () => {
  const services = await launchWithCachedList();
  const personalValues = new RegExp(`Secret party|${api.data.tokens.refreshToken}|${api.data.profile.id}`);
  await services.session.signOut();
  await waitFor(async () => expect(await readStorageText()).not.toMatch(personalValues));
});

test('a response that arrives after a sign-out is discarded', async () => {
  const services = await launchSignedIn();
  const releaseResponse = api.delayRoute('GET /me');
  const request = services.api.fetchProfile();
  await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(1));
  await services.session.signOut();
  releaseResponse();
  await expect(request).rejects.toMatchObject({ status: 401 });
});

test('an offline sign-out reaches the server on the next start', async () => {
  const services = await launchSignedIn();
  const reconnect = api.failRoute('*', 'network');
  await services.session.signOut();
  await waitFor(() => expect(api.getRequests('POST /auth/signout')).toHaveLength(1));
  reconnect();
  await launchServices();
  await waitFor(() => expect(api.data.tokens).toBeNull());
});

test('tokens that outlive an uninstall sign nobody in', async () => {
  await launchSignedIn();
  await AsyncStorage.removeItem('writeQueue');
  await launchServices();
  expect(getStatus()).toBe('signedOut');
});
