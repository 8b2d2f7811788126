import type { AxiosInstance } from 'axios';

import type { PushGateway } from '@/services/adapters';

export function createApiPushGateway(client: AxiosInstance): PushGateway {
  return {
    async register(token, platform) {
      await client.put('/me/push-token', { token, platform });
    },
    async unregister() {
      await client.delete('/me/push-token');
    },
  };
}
