import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { SendRequest } from '@/services/api/transport';
import { setOffline, useConnectionStore } from '@/stores/connectionStore';

const PROBE_INTERVAL_MS = 5_000;

/**
 * Calls `onResume` whenever the server becomes reachable or the app returns to the foreground, and tells React
 * Query of both. Returns the function that stops monitoring.
 */
export function monitorConnection(apiUrl: string, send: SendRequest, onResume: () => void): () => void {
  // A store's network can report a connection and still drop every request, so only a response counts as online.
  function probeServer(): void {
    if (!useConnectionStore.getState().isOffline || !focusManager.isFocused()) return;
    send({ method: 'HEAD', url: '/health' }).catch(() => setOffline(true));
  }

  // iOS mounts the whole app when it launches it for the background task, and sends no `change` event.
  focusManager.setFocused(AppState.currentState !== 'background');

  // NetInfo's own probe would go to Google by default, and would repeat ours.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) setOffline(true);
    else probeServer();
  });

  const unsubscribeFromStore = useConnectionStore.subscribe(({ isOffline }) => {
    onlineManager.setOnline(!isOffline);
    if (!isOffline) onResume();
  });

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
    if (appState !== 'active') return;
    probeServer();
    onResume();
  });

  const probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    clearInterval(probeTimer);
    appStateSubscription.remove();
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}
