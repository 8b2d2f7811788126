import { View } from 'react-native';

import { AmountRow } from '@/components/savings/AmountRow';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import type { PointsEntry } from '@/services/api/types';
import { BORDER_WIDTH, radii } from '@/theme/layout';
import { formatFullDate, getDateInTimezone } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';

const REASON_ICONS: Record<PointsEntry['reason'], IconName> = {
  purchase: 'basket-outline',
  campaign: 'ribbon-outline',
  reward: 'gift-outline',
  void: 'arrow-undo-outline',
  withheld: 'arrow-undo-outline',
};

interface PointsEntryRowProps {
  entry: PointsEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** The rows of a virtualised list have no common parent, so each draws its part of the card. */
export function PointsEntryRow({
  entry: { delta, reason, title, createdAt },
  isFirst,
  isLast,
}: PointsEntryRowProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isCredit = delta > 0;
  const reasonLabel = t(`loyalty.history.reasons.${reason}`);
  const date = formatFullDate(getDateInTimezone(createdAt));
  const amount = `${isCredit ? '+' : '−'}${formatNumber(Math.abs(delta))}`;

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <AmountRow
        title={title ?? reasonLabel}
        subtitle={title === null ? date : `${reasonLabel} · ${date}`}
        leading={
          !isLargeText && <IconTile icon={REASON_ICONS[reason]} tone={isCredit ? 'earned' : 'neutral'} />
        }
      >
        <Text weight="semibold" color={isCredit ? 'earned' : 'text'}>
          {amount}
        </Text>
      </AmountRow>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: BORDER_WIDTH, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
}));
