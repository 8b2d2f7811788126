import { http, HttpResponse } from 'msw';

import { api, server } from '@/__tests__/support/api';
import { createTransport } from '@/services/api/transport';
import { useClockStore } from '@/stores/clockStore';
import { setOffline, useConnectionStore } from '@/stores/connectionStore';

const checkHealth = () => createTransport(api.url)({ url: '/health' });
const isOffline = () => useConnectionStore.getState().isOffline;

test('a request without a response sets the app offline', async () => {
  api.failRoute('*', 'network');
  await expect(checkHealth()).rejects.toMatchObject({ code: 'no_connection' });
  expect(isOffline()).toBe(true);
});

test('an error response sets the app online', async () => {
  setOffline(true);
  api.failRoute('*');
  await expect(checkHealth()).rejects.toMatchObject({ status: 500 });
  expect(isOffline()).toBe(false);
});

test('the response to a request from before going offline does not set the app online', async () => {
  const request = checkHealth();
  setOffline(true);
  await request;
  expect(isOffline()).toBe(true);
});

test('a failure holds no token', async () => {
  const error = await createTransport(api.url)({ url: '/me', bearerToken: 'secret-token' }).catch(
    (cause) => cause,
  );
  expect(JSON.stringify(error)).not.toContain('secret-token');
});

test.each([
  [{}, true],
  [{ ETag: '"1"' }, false],
])('a response with the headers %j corrects the clock: %s', async (extraHeaders, expected) => {
  const headers = { 'Server-Time': String(Date.now() - 86_400_000), ...extraHeaders };
  server.use(http.get(`${api.url}/health`, () => new HttpResponse(null, { headers }), { once: true }));
  await checkHealth();
  expect(useClockStore.getState().offsetMs < 0).toBe(expected);
});
