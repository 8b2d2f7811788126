/// <reference types="expo/types" />
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Adapters } from '@/services/adapters';

import { Providers } from './Providers';

const routes = require.context('./app', true, /\.tsx$/);

interface RootProps {
  adapters: Adapters;
  /** Drawn over the routes, inside the providers. */
  children?: ReactNode;
}

export function Root({ adapters, children }: RootProps) {
  return (
    <Providers adapters={adapters}>
      <ExpoRoot context={routes} />
      {children}
    </Providers>
  );
}
