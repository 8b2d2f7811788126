import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { usePoints } from '@/hooks/loyalty/useLoyalty';
import { t } from '@/i18n';
import { radii, spacing } from '@/theme/layout';

import { BalanceCard } from './BalanceCard';
import { PointsEntryRow } from './PointsEntryRow';

const skeleton = (
  <>
    <Skeleton height={94} radius={radii.xl} />
    <SkeletonRows rowCount={7} />
  </>
);

export function PointsHistoryScreen() {
  const points = usePoints();
  const hasEntries = Boolean(points.data?.items.length);

  return (
    <Screen
      header={<ScreenHeader title={t('loyalty.history.title')} backFallback="/loyalty" />}
      resource={points}
      onRefresh={points.refetch}
      isScrollable={!hasEntries}
    >
      <ResourceView resource={points} skeleton={skeleton}>
        {({ balance, items }) =>
          hasEntries ? (
            <PagedList
              resource={points}
              header={
                <View style={styles.header}>
                  <BalanceCard balance={balance} />
                </View>
              }
              renderItem={(entry, index) => (
                <PointsEntryRow entry={entry} isFirst={index === 0} isLast={index === items.length - 1} />
              )}
            />
          ) : (
            <EmptyState
              illustration="star"
              title={t('loyalty.history.emptyTitle')}
              message={t('loyalty.history.emptyMessage')}
              action={{ label: t('loyalty.showCard'), onPress: () => router.dismissTo('/card') }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
