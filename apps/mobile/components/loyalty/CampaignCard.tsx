import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import type { Campaign } from '@/services/api/types';
import { spacing } from '@/theme/layout';
import { formatShortDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { formatNumber } from '@/utils/numbers';

import { formatPoints } from './formatPoints';
import { ProgressBar } from './ProgressBar';
import { MAX_STAMP_COUNT, StampRow } from './StampRow';

function describeBonus({ type, goal, count, bonusPoints, isCompleted }: Campaign): string {
  if (isCompleted)
    return t('loyalty.campaign.earned', { bonus: formatPoints(type === 'stamps' ? bonusPoints : count) });
  const bonus = formatPoints(bonusPoints);
  return type === 'stamps' && goal !== null
    ? t('loyalty.campaign.stampsLeft', { count: goal - count, bonus })
    : t('loyalty.campaign.pointsPerShop', { bonus });
}

function describeConditions({ minSpendCents, validTo }: Campaign): string {
  const date = formatShortDate(validTo);
  return minSpendCents
    ? t('loyalty.campaign.minimumSpend', { amount: formatMoney(minSpendCents), date })
    : t('loyalty.campaign.until', { date });
}

interface CampaignCardProps {
  campaign: Campaign;
  /** Makes the card a button. It then leaves the conditions to the screen that it opens. */
  onPress?: () => void;
}

export function CampaignCard({ campaign, onPress }: CampaignCardProps) {
  const styles = useStyles();
  const { title, type, goal, count, imageUrl, isCompleted } = campaign;
  const progress = goal === null ? formatNumber(count) : `${formatNumber(count)}/${formatNumber(goal)}`;
  const unit = t(`loyalty.campaign.${type}Unit`);
  const Progress = type === 'stamps' && goal !== null && goal <= MAX_STAMP_COUNT ? StampRow : ProgressBar;

  const card = (
    <Card style={[styles.card, onPress && styles.fill]}>
      <View style={styles.header}>
        <RemoteImage url={imageUrl} placeholderIcon="ribbon-outline" style={styles.image} />
        <View style={styles.titles}>
          <Text weight="semibold" numberOfLines={onPress ? 2 : 3}>
            {title}
          </Text>
          <Text variant="footnote" color="muted">
            {describeBonus(campaign)}
          </Text>
        </View>
        {isCompleted ? (
          <Tag label={t('loyalty.campaign.completed')} tone="savings" icon="checkmark" />
        ) : (
          <View accessible style={styles.progress}>
            <Text variant="subheading">{progress}</Text>
            <Text variant="caption" color="muted">
              {unit}
            </Text>
          </View>
        )}
      </View>
      {goal !== null && !isCompleted && <Progress count={count} goal={goal} />}
      {!onPress && !isCompleted && (
        <Text variant="caption" color="muted">
          {describeConditions(campaign)}
        </Text>
      )}
    </Card>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.fill}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  card: { gap: spacing.md, padding: 14, justifyContent: 'space-between' },
  // Neighbours in a carousel are equally high.
  fill: { flexGrow: 1 },
  header: isLargeText ? { gap: spacing.xs } : { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: { width: 40, height: 40 },
  titles: isLargeText ? {} : { flex: 1 },
  progress: isLargeText
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm }
    : { alignItems: 'flex-end' },
}));
