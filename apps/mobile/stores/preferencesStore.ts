import { createPersistedStore } from './persistedStore';

type Appearance = 'system' | 'light' | 'dark';

interface Preferences {
  appearance: Appearance;
  /** Multiplies the system's font scale. */
  textScale: number;
}

/** Display settings of this phone. They hold nothing personal and outlast a sign-out. */
export const usePreferencesStore = createPersistedStore<Preferences>('preferences', {
  appearance: 'system',
  textScale: 1,
});

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
