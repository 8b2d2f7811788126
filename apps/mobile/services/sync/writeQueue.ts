import { t } from '@/i18n';
import type { CrashReporter } from '@/services/adapters';
import { isPermanentRejection, RequestError } from '@/services/api/errors';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';
import {
  EMPTY_WRITE_QUEUE,
  useWriteQueueStore,
  type RejectedWrite,
  type Write,
  type WriteQueueState,
} from '@/stores/writeQueueStore';

import { readQueue, saveQueue } from './queueStorage';
import { isSupersededBy } from './superseding';

/** Keeps the stored queue under Android's 2 MB limit for one row, even if every write is of the largest kind. */
export const MAX_QUEUED_WRITES = 2_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

interface Dependencies {
  /** Resolves once the server has the write and the cache shows it. */
  sendWrite: (write: Write) => Promise<void>;
  crashReporter: CrashReporter;
}

export interface WriteQueue {
  /** Loads the stored queue and returns its owner's id. */
  restore(): Promise<string | null>;
  /** Discards the queue unless `ownerId` already owns it. */
  setOwner(ownerId: string | null): Promise<void>;
  /** Queues all of `writes`, or none and returns false if they exceed `MAX_QUEUED_WRITES`. */
  enqueue(writes: Write[]): boolean;
  /** Sends now, without waiting for a pending retry. */
  flush(): void;
  /** Stops sending until the next `flush`. */
  pause(): void;
  dismissRejectedWrites: () => void;
}

/** Exponential backoff with jitter, so that phones do not return to a recovering server all at once. */
export function getRetryDelay(failureCount: number): number {
  const ceiling = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return ceiling * (0.5 + Math.random() / 2);
}

export function createWriteQueue({ sendWrite, crashReporter }: Dependencies): WriteQueue {
  const getState = useWriteQueueStore.getState;
  let isSending = false;
  let isPaused = true;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** The screen changes at once. After a failed save the writes remain in memory and are still sent. */
  async function updateQueue(changes: Partial<WriteQueueState>): Promise<void> {
    useWriteQueueStore.setState(changes);
    try {
      await saveQueue(getState());
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('errors.storageFailed') });
    }
  }

  async function removeWrite(write: Write, rejections: RejectedWrite[]): Promise<void> {
    const { writes, rejectedWrites } = getState();
    // While it was in flight, the write may have been superseded or discarded with its owner.
    if (!writes.includes(write)) return;
    await updateQueue({
      writes: writes.filter((queuedWrite) => queuedWrite !== write),
      rejectedWrites: [...rejectedWrites, ...rejections],
    });
  }

  function getNextWrite(): Write | undefined {
    return !isPaused && useSessionStore.getState().status === 'signedIn' ? getState().writes[0] : undefined;
  }

  async function sendInOrder(): Promise<void> {
    isSending = true;
    for (let write = getNextWrite(); write; write = getNextWrite()) {
      try {
        await sendWrite(write);
        await removeWrite(write, []);
        failureCount = 0;
      } catch (error) {
        if (!isPermanentRejection(error)) {
          if (!(error instanceof RequestError)) crashReporter.reportError(error);
          if (getNextWrite()) retryTimer = setTimeout(flush, getRetryDelay(++failureCount));
          break;
        }
        await removeWrite(write, [{ write, errorCode: error.code }]);
      }
    }
    isSending = false;
  }

  function flush(): void {
    clearTimeout(retryTimer);
    isPaused = false;
    if (!isSending) void sendInOrder();
  }

  function pause(): void {
    clearTimeout(retryTimer);
    isPaused = true;
  }

  function enqueue(newWrites: Write[]): boolean {
    const remainingWrites = getState().writes.filter(
      (earlier) => !newWrites.some((later) => isSupersededBy(earlier, later)),
    );
    const writes = [...remainingWrites, ...newWrites];
    if (writes.length > MAX_QUEUED_WRITES) {
      showToast({ message: t('errors.queueFull') });
      return false;
    }
    void updateQueue({ writes }).then(() => {
      if (!isPaused) flush();
    });
    return true;
  }

  async function restore(): Promise<string | null> {
    useWriteQueueStore.setState(await readQueue());
    return getState().ownerId;
  }

  async function setOwner(ownerId: string | null): Promise<void> {
    if (getState().ownerId !== ownerId) await updateQueue({ ...EMPTY_WRITE_QUEUE, ownerId });
  }

  const dismissRejectedWrites = (): void => void updateQueue({ rejectedWrites: [] });

  return { restore, setOwner, enqueue, flush, pause, dismissRejectedWrites };
}
