import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/i18n';
import { CONTROL_HEIGHT } from '@/theme/layout';
import { MAX_COMPARED_OFFERS, MIN_COMPARED_OFFERS } from '@/utils/offerComparison';

/** A prompt until enough offers are chosen, then the button that opens Compare. */
export function CompareButton({ offerIds }: { offerIds: string[] }) {
  const router = useRouter();
  const isReady = offerIds.length >= MIN_COMPARED_OFFERS;
  const prompt = t('offers.compare.prompt', { min: MIN_COMPARED_OFFERS, max: MAX_COMPARED_OFFERS });
  useAnnouncement(isReady ? undefined : prompt);

  if (!isReady) {
    return (
      <View style={styles.prompt}>
        <Text weight="medium" color="muted" align="center">
          {prompt}
        </Text>
      </View>
    );
  }
  return (
    <Button
      label={t('offers.compare.open', { count: offerIds.length })}
      onPress={() => router.push({ pathname: '/compare', params: { ids: offerIds.join(',') } })}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: CONTROL_HEIGHT, justifyContent: 'center' },
});
