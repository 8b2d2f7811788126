import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import type { CampaignCredit, Receipt } from '@/services/api/types';
import { spacing } from '@/theme/layout';

function describeStamp({ title, count, goal }: CampaignCredit, isOnlyStamp: boolean): string {
  if (goal === null || count >= goal) return t('savings.stampCardFull', { title });
  return isOnlyStamp ? t('savings.stamp', { count, goal }) : t('savings.namedStamp', { title, count, goal });
}

/** The points and stamps of one basket. */
export function EarnedTags({ receipt }: { receipt: Receipt }) {
  const stamps = receipt.campaigns.filter((credit) => credit.type === 'stamps');
  return (
    <View style={styles.tags}>
      {receipt.pointsEarned > 0 && (
        <Tag tone="earned" label={t('savings.pointsEarned', { count: receipt.pointsEarned })} />
      )}
      {stamps.map((credit) => (
        <Tag key={credit.campaignId} tone="earned" label={describeStamp(credit, stamps.length === 1)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
