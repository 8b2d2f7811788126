import { emitStreamEvent } from '@/__tests__/support/sockets';
import { createStreamOpener } from '@/services/realtime/stream';

const PATH = '/lists/1/stream';

let refetch, closeStream;
beforeEach(async () => {
  jest.useFakeTimers();
  refetch = jest.fn().mockResolvedValue(undefined);
  closeStream = createStreamOpener('http://api.damson.test', () => 'token')(PATH, { refetch });
  emitStreamEvent(PATH, 'connect');
  await jest.advanceTimersByTimeAsync(0);
  refetch.mockClear();
});
afterEach(() => {
  closeStream();
  jest.useRealTimers();
});

test('a connected stream polls once a minute', async () => {
  await jest.advanceTimersByTimeAsync(120_000);
  expect(refetch).toHaveBeenCalledTimes(2);
});

test('a dropped stream fetches at once', () => {
  emitStreamEvent(PATH, 'disconnect');
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a dropped stream polls every 5 s', async () => {
  emitStreamEvent(PATH, 'disconnect');
  refetch.mockClear();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(refetch).toHaveBeenCalledTimes(3);
});

test('a poll waits for the fetch before it', async () => {
  refetch.mockReturnValue(new Promise(() => {}));
  emitStreamEvent(PATH, 'disconnect');
  await jest.advanceTimersByTimeAsync(15_000);
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a reconnection fetches once', async () => {
  emitStreamEvent(PATH, 'disconnect');
  refetch.mockClear();
  emitStreamEvent(PATH, 'connect');
  await jest.advanceTimersByTimeAsync(59_000);
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a closed stream stops polling', async () => {
  emitStreamEvent(PATH, 'disconnect');
  refetch.mockClear();
  closeStream();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(refetch).not.toHaveBeenCalled();
});
