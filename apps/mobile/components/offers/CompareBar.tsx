import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { CompareSelection } from '@/hooks/offers/useCompareSelection';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { CONTROL_HEIGHT, spacing } from '@/theme/layout';
import { MAX_COMPARED_OFFERS, MIN_COMPARED_OFFERS } from '@/utils/offerComparison';

/** A prompt until enough offers are chosen, then the button that opens Compare. */
export function CompareBar({ selection: { offerIds, toggleActive } }: { selection: CompareSelection }) {
  const router = useRouter();
  const isReady = offerIds.length >= MIN_COMPARED_OFFERS;
  const prompt =
    offerIds.length === 0
      ? t('offers.compare.prompt', { min: MIN_COMPARED_OFFERS, max: MAX_COMPARED_OFFERS })
      : t('offers.compare.nextPrompt');
  useAnnouncement(isReady ? undefined : prompt);

  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('offers.compare.stop')} onPress={toggleActive} />
      {isReady ? (
        <Button
          label={t('offers.compare.open', { count: offerIds.length })}
          onPress={() => router.navigate({ pathname: '/compare', params: { ids: offerIds.join(',') } })}
          style={styles.fill}
        />
      ) : (
        <Text weight="medium" style={styles.fill}>
          {prompt}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
