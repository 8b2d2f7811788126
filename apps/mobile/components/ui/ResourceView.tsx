import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Resource } from '@/hooks/resource';
import { t } from '@/i18n';
import { useConnectionStore } from '@/stores/connectionStore';
import { spacing } from '@/theme/layout';

import { ErrorState } from './ErrorState';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a resource's data whenever it has any, so a failed refresh never replaces cached content. */
export function ResourceView<Data>({ resource, skeleton, children }: ResourceViewProps<Data>) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  if (resource.data !== undefined) return children(resource.data);
  if (resource.error || isOffline) return <ErrorState onRetry={resource.refetch} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
