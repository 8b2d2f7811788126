import { createPersistedStore } from './persistedStore';

/** The route that a link asked for. It opens as soon as a shopper is signed in and set up. */
export const usePendingPathStore = createPersistedStore<{ path: string | null }>('pendingPath', {
  path: null,
});

export function setPendingPath(path: string | null): void {
  usePendingPathStore.setState({ path });
}
