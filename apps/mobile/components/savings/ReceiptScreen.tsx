import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { ResourceView } from '@/components/ui/ResourceView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useReceipt } from '@/hooks/savings/useReceipts';
import { t } from '@/i18n';
import { hasErrorStatus } from '@/services/api/errors';

import { ReceiptDetail } from './ReceiptDetail';
import { ReceiptSkeleton } from './SavingsSkeletons';

export function ReceiptScreen({ receiptId }: { receiptId: string }) {
  const router = useRouter();
  const receipt = useReceipt(receiptId);

  return (
    <Screen
      header={<ScreenHeader title={t('savings.receipt.title')} backFallback="/savings" />}
      resource={receipt}
      onRefresh={receipt.refetch}
    >
      {hasErrorStatus(receipt.error, 404) ? (
        <EmptyState
          illustration="receipt"
          title={t('savings.receipt.notFound.title')}
          message={t('savings.receipt.notFound.message')}
          action={{ label: t('savings.receipt.notFound.action'), onPress: () => router.replace('/savings') }}
        />
      ) : (
        <ResourceView resource={receipt} skeleton={<ReceiptSkeleton />}>
          {(data) => <ReceiptDetail receipt={data} />}
        </ResourceView>
      )}
    </Screen>
  );
}
