import type { SecureStorage } from '@/services/adapters';
import type { AuthApi } from '@/services/api/auth';
import { hasErrorStatus, RequestError } from '@/services/api/errors';

const PENDING_SIGN_OUTS_KEY = 'damson.pendingSignOuts';

export interface PendingSignOuts {
  add(refreshToken: string): Promise<void>;
  /** A sign-out that cannot be delivered stays pending for the next call. */
  sendAll(): Promise<void>;
}

/** Holds the refresh tokens of sessions that have ended on the phone but not yet on the server. */
export function createPendingSignOuts(
  secureStorage: SecureStorage,
  authApi: AuthApi,
  onSignedOut: () => void,
): PendingSignOuts {
  async function readTokens(): Promise<string[]> {
    return JSON.parse((await secureStorage.getItem(PENDING_SIGN_OUTS_KEY)) ?? '[]') as string[];
  }

  function writeTokens(refreshTokens: string[]): Promise<void> {
    return refreshTokens.length > 0
      ? secureStorage.setItem(PENDING_SIGN_OUTS_KEY, JSON.stringify(refreshTokens))
      : secureStorage.removeItem(PENDING_SIGN_OUTS_KEY);
  }

  async function sendAll(): Promise<void> {
    for (const refreshToken of await readTokens()) {
      try {
        await authApi.signOut(refreshToken);
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        // A 401 means that the session has already ended.
        if (!hasErrorStatus(error, 401)) return;
      }
      await writeTokens((await readTokens()).filter((token) => token !== refreshToken));
      onSignedOut();
    }
  }

  return { add: async (refreshToken) => writeTokens([...(await readTokens()), refreshToken]), sendAll };
}
