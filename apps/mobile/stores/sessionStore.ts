import { create } from 'zustand';

/** An `expired` session keeps its shopper's cache and write queue until somebody signs in. */
export type SessionStatus = 'signedOut' | 'signedIn' | 'expired';

interface SessionState {
  status: SessionStatus;
  /** Whose data the phone holds. */
  userId: string | null;
}

export const useSessionStore = create<SessionState>()(() => ({ status: 'signedOut', userId: null }));
