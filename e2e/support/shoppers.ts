import { randomUUID } from 'node:crypto';

import type { ProfileChanges, TokenPair } from '@/services/api/types';

import { ApiClient } from './ApiClient';

export interface Shopper {
  id: string;
  email: string;
  qrPayload: string;
  /** Calls the API as this shopper. Its session is not that of any phone. */
  api: ApiClient;
}

export const generateEmail = () => `shopper-${randomUUID().slice(0, 8)}@example.com`;

export async function getSignInCode(api: ApiClient, email: string): Promise<string> {
  return (await api.get(`/dev/codes?${new URLSearchParams({ email })}`)).code;
}

export async function signInWithCode(api: ApiClient, email: string): Promise<TokenPair> {
  await api.post('/auth/code/request', { email });
  return api.post('/auth/code/verify', { email, code: await getSignInCode(api, email) });
}

export async function createShopper(api: ApiClient, profile: ProfileChanges = {}): Promise<Shopper> {
  const email = generateEmail();
  const { userId, accessToken } = await signInWithCode(api, email);
  const shopperApi = new ApiClient(api.url, accessToken);
  await shopperApi.send('PATCH', '/me', { firstName: 'Mara', isSetupComplete: true, ...profile });
  const { qrPayload } = await shopperApi.get('/me/token');
  return { id: userId, email, qrPayload, api: shopperApi };
}
