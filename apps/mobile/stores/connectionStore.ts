import { create } from 'zustand';

interface ConnectionState {
  /** True while the device has no network, or while the latest request got no response. */
  isOffline: boolean;
}

export const useConnectionStore = create<ConnectionState>()(() => ({ isOffline: false }));

export function setOffline(isOffline: boolean): void {
  if (useConnectionStore.getState().isOffline !== isOffline) useConnectionStore.setState({ isOffline });
}
