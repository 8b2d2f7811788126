import path from 'node:path';

import { createFakeAdapters } from '@dev/adapters/fakeAdapters';
import { render, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect, type ReactElement } from 'react';

import { ToastHost } from '@/components/ui/ToastHost';
import { Providers } from '@/Providers';
import { createServices, getServices } from '@/services';

import { api } from './api';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../../app');

interface RenderOptions {
  /** Default: true. With false, the app starts from whatever session the phone has stored. */
  shouldSignIn?: boolean;
  notificationState?: Parameters<typeof createFakeAdapters>[1];
}

function MountListener({ onMount }: { onMount: () => void }) {
  useEffect(() => void onMount(), [onMount]);
  return null;
}

async function renderRoutes(
  routes: Parameters<typeof getMockContext>[0],
  location: string,
  { shouldSignIn = true, notificationState }: RenderOptions = {},
) {
  const adapters = createFakeAdapters(api.url, notificationState);
  if (shouldSignIn && !api.data.tokens) await createServices(adapters).session.signIn(api.startSession());

  const onMount = jest.fn();
  render(
    <Providers adapters={adapters}>
      <ExpoRoot context={getMockContext(routes)} location={location} />
      <MountListener onMount={onMount} />
    </Providers>,
  );
  await waitFor(() => expect(onMount).toHaveBeenCalled());
  return { adapters, services: getServices(adapters) };
}

/** Starts the real app at `location`. To restart it, call `screen.unmount` and then this again. */
export function renderApp(location = '/', options?: RenderOptions) {
  return renderRoutes(ROUTES_DIRECTORY, location, options);
}

/** Renders `element` as the only screen, which loads far fewer modules. Every other route is blank. */
export function renderWithServices(element: ReactElement, options?: RenderOptions) {
  const IndexRoute = () => (
    <>
      {element}
      <ToastHost />
    </>
  );
  return renderRoutes({ index: IndexRoute, '[...segments]': () => null }, '/', options);
}
