import type { PushGateway } from '@/services/adapters';
import type { Api } from '@/services/api';

export function createApiPushGateway(api: Api): PushGateway {
  return { register: api.registerPushToken, unregister: api.unregisterPushToken };
}
