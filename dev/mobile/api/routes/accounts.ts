import { randomUUID } from 'expo-crypto';

import type { Card, Profile, ProfileChanges } from '@/services/api/types';

import { ApiFailure, type Routes } from '../routing';

export const accountRoutes: Routes = {
  'GET /me': ({ data }): Profile => data.profile,
  'PATCH /me': ({ data, body }): Profile => Object.assign(data.profile, body as ProfileChanges),
  'DELETE /me': ({ data }) => {
    data.tokens = null;
  },
  'PUT /me/password': ({ data, body }) => {
    const { password, currentPassword } = body as { password: string; currentPassword?: string };
    if (data.password !== null && currentPassword !== data.password)
      throw new ApiFailure(403, 'wrong_password');
    data.password = password;
    data.profile.hasPassword = true;
  },
  'GET /me/export': ({ data: { profile, lists, receipts } }) => ({ profile, lists, receipts }),
  'GET /me/token': ({ data }): Card => ({ qrPayload: data.qrPayload }),
  'POST /me/token/rotate': ({ data }): Card => {
    data.qrPayload = `MKG1:${randomUUID().replaceAll('-', '')}`;
    return { qrPayload: data.qrPayload };
  },
};
