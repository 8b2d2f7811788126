import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { Services } from '@/services';

const ServicesContext = createContext<Services | null>(null);

interface Props {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesProvider');
  return services;
}
