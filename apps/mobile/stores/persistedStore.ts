import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const FORMAT_VERSION = 1;
const PERSONAL_KEY_PREFIX = 'personal/';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

const personalStoreResets: (() => void)[] = [];

/** A store that survives a restart and a sign-out. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      // Loading is asynchronous, and a change made in the meantime is newer than the stored state.
      merge: (storedState, currentState) =>
        currentState === initialState
          ? { ...initialState, ...(storedState as Partial<State>) }
          : currentState,
    }),
  );
}

/** A store that survives a restart, and is erased when its shopper signs out or another one signs in. */
export function createPersonalStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  const store = createPersistedStore(PERSONAL_KEY_PREFIX + name, initialState);
  personalStoreResets.push(() => store.setState(initialState, true));
  return store;
}

export async function erasePersonalStores(): Promise<void> {
  personalStoreResets.forEach((resetStore) => resetStore());
  // Routes load lazily, so a store can have a stored value without having been created in this run.
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(PERSONAL_KEY_PREFIX)).map((key) => AsyncStorage.removeItem(key)),
  );
}
