import AsyncStorage from '@react-native-async-storage/async-storage';

import { EMPTY_WRITE_QUEUE, type WriteQueueState } from '@/stores/writeQueueStore';

const QUEUE_KEY = 'writeQueue';
const FORMAT_VERSION = 1;

export async function readQueue(): Promise<WriteQueueState> {
  const json = await AsyncStorage.getItem(QUEUE_KEY);
  if (json === null) return EMPTY_WRITE_QUEUE;
  const { version, state } = JSON.parse(json) as { version: number; state: WriteQueueState };
  if (version !== FORMAT_VERSION) {
    throw new Error(`The stored write queue has format version ${version}; expected ${FORMAT_VERSION}`);
  }
  return state;
}

/** The queue is one row, so each save is atomic. */
export function saveQueue(state: WriteQueueState): Promise<void> {
  return AsyncStorage.setItem(QUEUE_KEY, JSON.stringify({ version: FORMAT_VERSION, state }));
}
