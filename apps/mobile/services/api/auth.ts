import type { SendRequest } from './transport';
import type { TokenPair } from './types';

/** The routes that need no access token. */
export function createAuthApi(send: SendRequest) {
  return {
    requestCode: (email: string) => send({ method: 'POST', url: '/auth/code/request', data: { email } }),
    verifyCode: (data: { email: string; code: string; password?: string }) =>
      send<TokenPair>({ method: 'POST', url: '/auth/code/verify', data }),
    verifyPassword: (data: { email: string; password: string }) =>
      send<TokenPair>({ method: 'POST', url: '/auth/password', data }),
    refreshTokens: (refreshToken: string) =>
      send<TokenPair>({ method: 'POST', url: '/auth/refresh', bearerToken: refreshToken }),
    signOut: (refreshToken: string) =>
      send({ method: 'POST', url: '/auth/signout', bearerToken: refreshToken }),
  };
}

export type AuthApi = ReturnType<typeof createAuthApi>;
