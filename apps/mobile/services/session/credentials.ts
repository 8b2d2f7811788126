import type { SecureStorage } from '@/services/adapters';
import type { AuthApi } from '@/services/api/auth';
import { hasErrorStatus, RequestError } from '@/services/api/errors';
import type { ApiRequest, SendRequest } from '@/services/api/transport';
import type { TokenPair } from '@/services/api/types';

const TOKENS_KEY = 'damson.tokens';

interface Dependencies {
  secureStorage: SecureStorage;
  authApi: AuthApi;
  send: SendRequest;
  onExpired: () => void;
}

export interface Credentials {
  restoreTokens(): Promise<TokenPair | null>;
  getTokens(): TokenPair | null;
  setTokens(tokens: TokenPair | null): Promise<void>;
  /** Adds the access token, and after a 401 refreshes it and repeats the request once. */
  sendAuthorized: SendRequest;
}

export function createCredentials({ secureStorage, authApi, send, onExpired }: Dependencies): Credentials {
  let tokens: TokenPair | null = null;
  let activeRefresh: Promise<void> | null = null;

  async function restoreTokens(): Promise<TokenPair | null> {
    tokens = JSON.parse((await secureStorage.getItem(TOKENS_KEY)) ?? 'null') as TokenPair | null;
    return tokens;
  }

  function setTokens(newTokens: TokenPair | null): Promise<void> {
    tokens = newTokens;
    return tokens
      ? secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens))
      : secureStorage.removeItem(TOKENS_KEY);
  }

  /** Throws if the session has ended, or now belongs to another shopper than `userId`. */
  function requireTokens(userId: string | undefined): TokenPair {
    if (!tokens || tokens.userId !== userId) throw new RequestError(401, 'unauthorized');
    return tokens;
  }

  async function refreshTokens(rejectedTokens: TokenPair): Promise<void> {
    try {
      const newTokens = await authApi.refreshTokens(rejectedTokens.refreshToken);
      if (tokens === rejectedTokens) await setTokens(newTokens);
    } catch (error) {
      // Any other failure leaves the session intact: the same refresh token works on the next attempt.
      if (hasErrorStatus(error, 401) && tokens === rejectedTokens) {
        onExpired();
        await setTokens(null);
      }
      throw error;
    } finally {
      activeRefresh = null;
    }
  }

  async function sendAuthorized<Body>(request: ApiRequest): Promise<Body> {
    const sentTokens = requireTokens(tokens?.userId);
    const body = await send<Body>({ ...request, bearerToken: sentTokens.accessToken }).catch(
      async (error: unknown) => {
        if (!hasErrorStatus(error, 401)) throw error;
        if (tokens === sentTokens) await (activeRefresh ??= refreshTokens(sentTokens));
        return send<Body>({ ...request, bearerToken: requireTokens(sentTokens.userId).accessToken });
      },
    );
    // A response that arrives after a sign-out must not refill the cache.
    requireTokens(sentTokens.userId);
    return body;
  }

  return { restoreTokens, getTokens: () => tokens, setTokens, sendAuthorized };
}
