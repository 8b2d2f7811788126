import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createTransport } from '@/services/api/transport';

export interface DevelopmentStatus {
  testLogins: { email: string; password: string; firstName: string }[];
  lastCode: { email: string; code: string } | null;
}

/** The routes that only the development server has. */
export function useDevelopmentApi() {
  const { apiUrl } = useServices();
  return useMemo(() => {
    const send = createTransport(apiUrl);
    return {
      fetchStatus: () => send<DevelopmentStatus>({ url: '/dev/status' }),
      reportBasket: (qrPayload: string) =>
        send({ method: 'POST', url: '/dev/checkout', data: { qrPayload } }),
    };
  }, [apiUrl]);
}
