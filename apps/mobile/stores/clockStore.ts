import { createPersistedStore } from './persistedStore';

/** `offsetMs` is the server's time minus the device's. It is stored so that it also holds after an offline start. */
export const useClockStore = createPersistedStore('clock', { offsetMs: 0 });
