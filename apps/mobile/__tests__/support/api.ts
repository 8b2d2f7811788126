import { InMemoryApi } from '@dev/api/InMemoryApi';
import { setupServer } from 'msw/native';

/** Importing it makes the in-memory API answer every request of the test file. Each test starts with new data. */
export const api = new InMemoryApi('http://api.damson.test');

export const server = setupServer(...api.createHandlers());

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => api.reset());
