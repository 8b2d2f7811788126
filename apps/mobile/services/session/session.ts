import type { Adapters } from '@/services/adapters';
import type { TokenPair } from '@/services/api/types';
import type { CachePersistence } from '@/services/cache/cachePersistence';
import { clearDevice } from '@/services/device/clearDevice';
import type { WriteQueue } from '@/services/sync/writeQueue';
import { erasePersonalStores } from '@/stores/persistedStore';
import { useSessionStore } from '@/stores/sessionStore';

import type { Credentials } from './credentials';
import type { PendingSignOuts } from './pendingSignOuts';

interface Dependencies {
  credentials: Credentials;
  pendingSignOuts: PendingSignOuts;
  writeQueue: WriteQueue;
  cachePersistence: CachePersistence;
  adapters: Adapters;
}

export interface Session {
  /** Loads the tokens, the write queue and the cache from storage. Later calls share the first one's result. */
  restore(): Promise<void>;
  signIn(tokens: TokenPair): Promise<void>;
  /** Works offline: the server is told on the next connection. */
  signOut(): Promise<void>;
  /** Ends the session on the phone alone, as after the account's deletion. */
  eraseLocalData(): Promise<void>;
}

/** The write queue's owner is the record of whose data the phone holds. */
export function createSession(dependencies: Dependencies): Session {
  const { credentials, pendingSignOuts, writeQueue, cachePersistence, adapters } = dependencies;
  let restoration: Promise<void> | null = null;

  async function restoreFromStorage(): Promise<void> {
    const [userId, tokens] = await Promise.all([
      writeQueue.restore(),
      // An unreadable keystore expires the session, which keeps the queued edits.
      credentials.restoreTokens().catch((error: unknown) => adapters.crashReporter.reportError(error)),
      cachePersistence.restore(),
    ]);
    if (userId === null) {
      // The iOS keychain outlives an uninstall, and a sign-out can be interrupted.
      await eraseLocalData();
    } else {
      useSessionStore.setState({ status: tokens?.userId === userId ? 'signedIn' : 'expired', userId });
    }
  }

  async function signIn(tokens: TokenPair): Promise<void> {
    if (useSessionStore.getState().userId !== tokens.userId) {
      await Promise.all([cachePersistence.erase(), erasePersonalStores(), clearDevice(adapters)]);
    }
    await writeQueue.setOwner(tokens.userId);
    await credentials.setTokens(tokens);
    useSessionStore.setState({ status: 'signedIn', userId: tokens.userId });
    writeQueue.flush();
  }

  async function signOut(): Promise<void> {
    const tokens = credentials.getTokens();
    if (tokens) await pendingSignOuts.add(tokens.refreshToken);
    await eraseLocalData();
    void pendingSignOuts.sendAll();
  }

  async function eraseLocalData(): Promise<void> {
    useSessionStore.setState({ status: 'signedOut', userId: null });
    await Promise.all([
      writeQueue.setOwner(null),
      credentials.setTokens(null),
      cachePersistence.erase(),
      erasePersonalStores(),
      clearDevice(adapters),
    ]);
  }

  return { restore: () => (restoration ??= restoreFromStorage()), signIn, signOut, eraseLocalData };
}
