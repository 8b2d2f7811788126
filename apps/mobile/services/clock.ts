import { useClockStore } from '@/stores/clockStore';

/** The timestamp of a slower response is too imprecise to correct the clock. */
const MAX_ROUND_TRIP_MS = 2_000;
/** Smaller differences are network jitter, and not worth a write to storage. */
const OFFSET_TOLERANCE_MS = 250;

let latestEditTime = 0;

/** The server's time in epoch milliseconds, whatever the device's clock is set to. */
export function getServerTime(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}

export function recordServerTime(serverTime: number, roundTripMs: number): void {
  const deviationMs = Math.abs(serverTime - getServerTime());
  if (roundTripMs > MAX_ROUND_TRIP_MS || deviationMs <= roundTripMs + OFFSET_TOLERANCE_MS) return;
  useClockStore.setState({ offsetMs: serverTime - Date.now() });
  // `latestEditTime` may come from a clock that was ahead, and is the lower bound of every later timestamp.
  latestEditTime = Math.min(latestEditTime, serverTime + roundTripMs);
}

/**
 * Returns a timestamp later than `previousTimestamp` and than the one returned before, so that an edit always
 * wins over the state that the shopper saw, and items added together keep their order.
 */
export function createEditTimestamp(previousTimestamp?: string): string {
  const earliestTime = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  latestEditTime = Math.max(getServerTime(), latestEditTime + 1, earliestTime);
  return new Date(latestEditTime).toISOString();
}
