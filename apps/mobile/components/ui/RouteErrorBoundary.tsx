import type { ErrorBoundaryProps } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { t } from '@/i18n';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Replaces one crashed screen; the navigators around it keep working. */
export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  const { crashReporter } = useServices().adapters;
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  useEffect(() => {
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <Screen header={!isTab && <ScreenHeader title={t('common.appName')} backFallback="/" />}>
      <EmptyState
        illustration="warning"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
