import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import type { Services } from '@/services';
import { fontAssets } from '@/theme/fonts';

type StartupStatus = 'loading' | 'ready' | 'failed';

/** Loads the fonts and what the phone has stored, then starts syncing. None of it waits for the network. */
export function useStartup(services: Services): StartupStatus {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [status, setStatus] = useState<StartupStatus>('loading');

  useEffect(() => {
    services.session.restore().then(
      () => setStatus('ready'),
      (error: unknown) => {
        services.adapters.crashReporter.reportError(error);
        setStatus('failed');
      },
    );
  }, [services]);

  useEffect(() => (status === 'ready' ? services.startSync() : undefined), [services, status]);

  return areFontsLoaded || fontError ? status : 'loading';
}
