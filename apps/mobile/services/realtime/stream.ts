import { io } from 'socket.io-client';

import type { ListItem } from '@/services/api/types';

const POLL_INTERVAL_MS = 5_000;

/** What a screen does to stay current with one of the server's streams. */
export interface StreamSubscription {
  /** Fetches what the stream would have reported. Runs on each connection and drop, and as the poll. Never rejects. */
  refetch: () => Promise<void>;
  onItem?: (item: ListItem) => void;
}

/** Returns the function that closes the stream. */
export type OpenStream = (path: string, subscription: StreamSubscription) => () => void;

export function createStreamOpener(apiUrl: string, getAccessToken: () => string | undefined): OpenStream {
  return (path, { refetch, onItem }) => {
    const socket = io(apiUrl + path, {
      transports: ['websocket'],
      forceNew: true,
      // Socket.IO does not reconnect after a refusal. The poll does, and its request renews an expired token.
      reconnection: false,
      auth: (sendAuth) => sendAuth({ token: getAccessToken() }),
    });
    let pollTimer: ReturnType<typeof setInterval> | undefined;
    let pendingRefetchCount = 0;

    function catchUp(): void {
      pendingRefetchCount += 1;
      void refetch().finally(() => (pendingRefetchCount -= 1));
    }

    function startPolling(): void {
      catchUp();
      pollTimer ??= setInterval(() => {
        if (pendingRefetchCount === 0) catchUp();
        socket.connect();
      }, POLL_INTERVAL_MS);
    }

    function stopPolling(): void {
      clearInterval(pollTimer);
      pollTimer = undefined;
    }

    socket.on('connect', () => {
      stopPolling();
      catchUp();
    });
    socket.on('disconnect', startPolling);
    socket.on('item', (item: ListItem) => onItem?.(item));
    socket.on('list', catchUp);
    socket.on('receipt', catchUp);
    startPolling();

    return () => {
      socket.off();
      stopPolling();
      socket.disconnect();
    };
  };
}
