import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

interface PreferencesState {
  appearance: Appearance;
  /** Multiplies the system's font scale. */
  textScale: number;
  setAppearance: (appearance: Appearance) => void;
  setTextScale: (textScale: number) => void;
}

/** Display settings of this phone. They hold nothing personal and outlast a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      appearance: 'system',
      textScale: 1,
      setAppearance: (appearance) => set({ appearance }),
      setTextScale: (textScale) => set({ textScale }),
    }),
    { name: 'damson.preferences', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);
