import type { SendRequest } from './transport';
import type { Card, Profile, ProfileChanges } from './types';

export function createAccountApi(send: SendRequest) {
  return {
    fetchProfile: () => send<Profile>({ url: '/me' }),
    updateProfile: (data: ProfileChanges) => send<Profile>({ method: 'PATCH', url: '/me', data }),
    setPassword: (data: { password: string; currentPassword?: string }) =>
      send({ method: 'PUT', url: '/me/password', data }),
    fetchCard: () => send<Card>({ url: '/me/token' }),
    rotateCard: () => send<Card>({ method: 'POST', url: '/me/token/rotate' }),
    fetchDataExport: () => send<unknown>({ url: '/me/export' }),
    deleteAccount: () => send({ method: 'DELETE', url: '/me' }),
  };
}
