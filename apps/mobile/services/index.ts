import type { QueryClient } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';

import { useSessionStore } from '@/stores/sessionStore';

import type { Adapters } from './adapters';
import { createApi, type Api } from './api';
import { createAuthApi, type AuthApi } from './api/auth';
import { createTransport } from './api/transport';
import { createCachePersistence } from './cache/cachePersistence';
import { createQueryClient } from './cache/queryClient';
import { queryKeys } from './cache/queryKeys';
import { monitorConnection } from './connectionMonitor';
import { createStreamOpener, type OpenStream } from './realtime/stream';
import { createCredentials } from './session/credentials';
import { createPendingSignOuts } from './session/pendingSignOuts';
import { createSession, type Session } from './session/session';
import { createWriteQueue, type WriteQueue } from './sync/writeQueue';
import { createWriteSender } from './sync/writeSender';

export interface Services {
  adapters: Adapters;
  apiUrl: string;
  api: Api;
  authApi: AuthApi;
  queryClient: QueryClient;
  session: Session;
  writeQueue: WriteQueue;
  openStream: OpenStream;
  /** Sends queued requests now and on each reconnection, until the returned function is called. Needs `session.restore`. */
  startSync(): () => void;
}

export function createServices(adapters: Adapters): Services {
  const { apiUrl, secureStorage, crashReporter } = adapters;
  const send = createTransport(apiUrl);
  const authApi = createAuthApi(send);
  const credentials = createCredentials({
    secureStorage,
    authApi,
    send,
    onExpired: () => useSessionStore.setState({ status: 'expired' }),
  });
  const api = createApi(credentials.sendAuthorized);
  const queryClient = createQueryClient(crashReporter);
  const cachePersistence = createCachePersistence(queryClient, crashReporter);
  const writeQueue = createWriteQueue({ sendWrite: createWriteSender(api, queryClient), crashReporter });
  // A sign-out rotates the card's token, and may be delivered after the shopper has signed in again.
  const refetchCard = (): void => void queryClient.invalidateQueries({ queryKey: queryKeys.card });
  const pendingSignOuts = createPendingSignOuts(secureStorage, authApi, refetchCard);
  const session = createSession({
    credentials,
    pendingSignOuts,
    writeQueue,
    cachePersistence,
    adapters,
  });
  const openStream = createStreamOpener(apiUrl, () => credentials.getTokens()?.accessToken);

  function sendPendingRequests(): void {
    writeQueue.flush();
    pendingSignOuts.sendAll().catch((error: unknown) => crashReporter.reportError(error));
  }

  function startSync(): () => void {
    const stopMonitoring = monitorConnection(apiUrl, send, sendPendingRequests);
    sendPendingRequests();
    return () => {
      stopMonitoring();
      writeQueue.pause();
    };
  }

  return { adapters, apiUrl, api, authApi, queryClient, session, writeQueue, openStream, startSync };
}

/** The screens and the background task share one instance, and with it one pair of tokens. */
export const getServices = memoizeOne(createServices);
