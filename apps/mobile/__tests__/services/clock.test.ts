import { createEditTimestamp, getServerTime, recordServerTime } from '@/services/clock';

const NOW = Date.parse('2027-01-11T10:00:00Z');
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

test("an edit carries the server's time when the phone's clock is behind", () => {
  recordServerTime(NOW + HOUR_MS, 50);
  expect(createEditTimestamp()).toBe('2027-01-11T11:00:00.000Z');
});

test('an edit made before the correction does not keep later ones in the future', () => {
  createEditTimestamp();
  recordServerTime(NOW - HOUR_MS, 50);
  expect(createEditTimestamp()).toMatch(/^2027-01-11T09:00:00/);
});

test('a slow response does not change the offset', () => {
  recordServerTime(NOW - HOUR_MS, 9_000);
  expect(getServerTime()).toBe(NOW);
});

test('edits within one millisecond get increasing timestamps', () => {
  const [first, second] = [createEditTimestamp(), createEditTimestamp()];
  expect(Date.parse(second)).toBeGreaterThan(Date.parse(first));
});

test('an edit is later than the state that it changes', () => {
  expect(createEditTimestamp('2027-01-11T12:00:00.000500Z')).toBe('2027-01-11T12:00:00.001Z');
});
