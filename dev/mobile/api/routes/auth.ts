import { randomUUID } from 'expo-crypto';

import type { TokenPair } from '@/services/api/types';

import { buildProfile } from '../builders';
import type { ApiData } from '../data';
import { ApiFailure, type Routes } from '../routing';

interface Credentials {
  email: string;
  code?: string;
  password?: string;
}

export function issueTokens(data: ApiData): TokenPair {
  data.tokens = { accessToken: randomUUID(), refreshToken: randomUUID(), userId: data.profile.id };
  return data.tokens;
}

/** The routes that need no access token. */
export const authRoutes: Routes = {
  'GET /health': () => undefined,
  'HEAD /health': () => undefined,
  'POST /auth/code/request': () => undefined,
  'POST /auth/code/verify': ({ data, body }) => {
    const { email, code, password } = body as Credentials;
    if (code !== data.signInCode) throw new ApiFailure(401, 'invalid_code');
    if (email !== data.profile.email) {
      data.profile = buildProfile({ id: randomUUID(), email, firstName: null, isSetupComplete: false });
    }
    if (password) {
      data.password = password;
      data.profile.hasPassword = true;
    }
    return issueTokens(data);
  },
  'POST /auth/password': ({ data, body }) => {
    const { email, password } = body as Credentials;
    if (email !== data.profile.email || password !== data.password)
      throw new ApiFailure(401, 'invalid_credentials');
    return issueTokens(data);
  },
  'POST /auth/refresh': ({ data, bearerToken }) => {
    if (!data.tokens || bearerToken !== data.tokens.refreshToken) throw new ApiFailure(401, 'unauthorized');
    return issueTokens(data);
  },
  'POST /auth/signout': ({ data, bearerToken }) => {
    const isValid =
      data.tokens && [data.tokens.accessToken, data.tokens.refreshToken].includes(bearerToken ?? '');
    if (!isValid) throw new ApiFailure(401, 'unauthorized');
    data.tokens = null;
    data.pushToken = null;
  },
};
