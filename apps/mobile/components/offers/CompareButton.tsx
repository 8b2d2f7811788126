import { useRouter } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { t } from '@/i18n';
import { MAX_COMPARED_OFFERS, MIN_COMPARED_OFFERS } from '@/utils/offerComparison';

export function CompareButton({ offerIds }: { offerIds: string[] }) {
  const router = useRouter();
  const isReady = offerIds.length >= MIN_COMPARED_OFFERS;
  return (
    <Button
      label={isReady ? t('offers.compare.open', { count: offerIds.length }) : t('offers.compare.title')}
      disabledReason={
        isReady
          ? undefined
          : t('offers.compare.prompt', { min: MIN_COMPARED_OFFERS, max: MAX_COMPARED_OFFERS })
      }
      onPress={() => router.push({ pathname: '/compare', params: { ids: offerIds.join(',') } })}
    />
  );
}
