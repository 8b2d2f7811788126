import { create } from 'zustand';

interface ConnectionState {
  /** True while the device has no network, or while the latest request got no response. */
  isOffline: boolean;
}

export const useConnectionStore = create<ConnectionState>()(() => ({ isOffline: false }));
