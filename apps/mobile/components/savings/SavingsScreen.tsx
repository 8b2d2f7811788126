import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useReceiptHistory } from '@/hooks/savings/useReceipts';
import { useMonthlySavings, useTotalSavedCents } from '@/hooks/savings/useSavings';
import { t } from '@/i18n';
import { spacing } from '@/theme/layout';

import { ReceiptCard } from './ReceiptCard';
import { SavingsSkeleton } from './SavingsSkeletons';
import { SavingsSummary } from './SavingsSummary';

export function SavingsScreen() {
  const router = useRouter();
  const receipts = useReceiptHistory();
  const total = useTotalSavedCents();
  const months = useMonthlySavings();
  const hasReceipts = Boolean(receipts.data?.items.length);
  const refetchAll = () => Promise.all([receipts.refetch(), total.refetch(), months.refetch()]);

  const summary = <SavingsSummary totalCents={total.data} months={months.data} />;
  const emptyState = (
    <>
      {summary}
      <EmptyState
        illustration="receipt"
        title={t('savings.empty.title')}
        message={t('savings.empty.message')}
        action={{
          label: t('savings.empty.action'),
          onPress: () => router.dismissTo('/offers?segment=coupons'),
        }}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('savings.title')} backFallback="/" />}
      resource={receipts}
      onRefresh={refetchAll}
      isScrollable={!hasReceipts}
    >
      {hasReceipts ? (
        <PagedList
          resource={receipts}
          onRefresh={refetchAll}
          header={
            <View style={styles.header}>
              {summary}
              <SectionHeader title={t('savings.shops')} />
            </View>
          }
          renderItem={(receipt) => (
            <View style={styles.item}>
              <ReceiptCard receipt={receipt} />
            </View>
          )}
        />
      ) : (
        <ResourceView resource={{ ...receipts, refetch: refetchAll }} skeleton={<SavingsSkeleton />}>
          {() => emptyState}
        </ResourceView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  item: { paddingTop: spacing.md },
});
