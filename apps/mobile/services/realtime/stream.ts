import { io } from 'socket.io-client';

import type { ListItem } from '@/services/api/types';

const DISCONNECTED_POLL_INTERVAL_MS = 5_000;
/** An event is lost if a server worker dies between its commit and its publish. */
const CONNECTED_POLL_INTERVAL_MS = 60_000;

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

    function startRefetch(): void {
      pendingRefetchCount += 1;
      void refetch().finally(() => (pendingRefetchCount -= 1));
    }

    function restartPolling(intervalMs: number): void {
      startRefetch();
      clearInterval(pollTimer);
      pollTimer = setInterval(() => {
        if (pendingRefetchCount === 0) startRefetch();
        // Does nothing while the socket is connected.
        socket.connect();
      }, intervalMs);
    }

    socket.on('connect', () => restartPolling(CONNECTED_POLL_INTERVAL_MS));
    socket.on('disconnect', () => restartPolling(DISCONNECTED_POLL_INTERVAL_MS));
    socket.on('item', (item: ListItem) => onItem?.(item));
    socket.on('list', startRefetch);
    socket.on('receipt', startRefetch);
    restartPolling(DISCONNECTED_POLL_INTERVAL_MS);

    return () => {
      socket.off();
      clearInterval(pollTimer);
      socket.disconnect();
    };
  };
}
