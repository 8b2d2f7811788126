import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import { BORDER_WIDTH, radii, spacing, TOUCH_TARGET } from '@/theme/layout';
import { formatNumber } from '@/utils/numbers';

/** From this balance on, the largest type no longer fits one line at a width of 320. */
const LONG_BALANCE = 10_000;

interface BalanceCardProps {
  balance: number;
  onOpenHistory?: () => void;
}

export function BalanceCard({ balance, onOpenHistory }: BalanceCardProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text variant={balance < LONG_BALANCE ? 'display' : 'title'}>
            {formatNumber(balance)}{' '}
            <Text variant="subheading" weight="medium" style={styles.unit}>
              {t('loyalty.balance.unit', { count: balance })}
            </Text>
          </Text>
          <Text variant="footnote" color="earned">
            {t('loyalty.balance.earningRate')}
          </Text>
        </View>
        {!isLargeText && <Illustration name={onOpenHistory ? 'gift' : 'star'} size={56} />}
      </View>
      {onOpenHistory && (
        <Touchable onPress={() => onOpenHistory()} style={styles.link}>
          <Text variant="footnote" weight="medium" style={styles.texts}>
            {t('loyalty.history.title')}
          </Text>
          <Icon name="chevron-forward" size={16} color="earned" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingHorizontal: 20, borderRadius: radii.xl, backgroundColor: colors.earnedTint },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  texts: { flex: 1 },
  // A smaller line height on a nested text would clip the number on the same line.
  unit: { lineHeight: undefined },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.background,
  },
}));
