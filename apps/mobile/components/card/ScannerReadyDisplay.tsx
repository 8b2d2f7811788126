import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Keeps the display awake and at full brightness while mounted. */
export function ScannerReadyDisplay() {
  const { brightness, crashReporter } = useServices().adapters;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    // The code is still usable at the current brightness.
    const reportError = (error: unknown): void => crashReporter.reportError(error);
    brightness.maximize().catch(reportError);
    return () => void brightness.restore().catch(reportError);
  }, [brightness, crashReporter]);

  return <StatusBar style="light" />;
}
