import type { ErrorBoundaryProps } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { t } from '@/i18n';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

function CrashState({ error, retry }: ErrorBoundaryProps) {
  const { adapters, queryClient } = useServices();

  useEffect(() => {
    adapters.crashReporter.reportError(error);
    // If a cached response caused the error, `retry` succeeds only once it has been replaced.
    void queryClient.refetchQueries();
  }, [adapters, queryClient, error]);

  return (
    <EmptyState
      illustration="warning"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.retry'), onPress: () => void retry() }}
    />
  );
}

/** Replaces one crashed screen; the navigators around it keep working. */
export function RouteErrorBoundary(props: ErrorBoundaryProps) {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <Screen header={!isTab && <ScreenHeader title={t('common.appName')} backFallback="/" />}>
      <CrashState {...props} />
    </Screen>
  );
}

/** Replaces a crashed layout and its navigator, so it has no back button. */
export function LayoutErrorBoundary(props: ErrorBoundaryProps) {
  return (
    <Screen>
      <CrashState {...props} />
    </Screen>
  );
}
