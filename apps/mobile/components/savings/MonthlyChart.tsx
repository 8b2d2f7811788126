import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import type { MonthlySaving } from '@/services/api/types';
import { radii, spacing } from '@/theme/layout';
import { formatMonthName, formatShortMonth } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

function describeMonth({ month, savedCents }: MonthlySaving): string {
  return t('savings.monthLabel', { month: formatMonthName(month), amount: formatMoney(savedCents) });
}

/** `months` is oldest first, and its last is the current one. With large text the bars become a list. */
export function MonthlyChart({ months }: { months: MonthlySaving[] }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const maxCents = Math.max(1, ...months.map((month) => month.savedCents));

  if (isLargeText) {
    return months
      .filter((month) => month.savedCents > 0)
      .map((month) => (
        <Text key={month.month} variant="footnote" color="onBrandMuted">
          {describeMonth(month)}
        </Text>
      ));
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('savings.chartLabel', { months: months.map(describeMonth).join(', ') })}
      style={styles.chart}
    >
      {months.map(({ month, savedCents }, index) => (
        <View key={month} style={styles.column}>
          {savedCents > 0 && (
            <Text variant="tabLabel" color="onBrand" numberOfLines={1}>
              {(savedCents / 100).toFixed(savedCents < 10_000 ? 2 : 0)}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              index === months.length - 1 && styles.currentBar,
              { height: Math.max(MIN_BAR_HEIGHT, (savedCents / maxCents) * MAX_BAR_HEIGHT) },
            ]}
          />
          <Text variant="caption" color="onBrandMuted">
            {formatShortMonth(month)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginTop: spacing.md },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '64%', borderRadius: radii.sm, backgroundColor: colors.onBrandMuted, opacity: 0.4 },
  currentBar: { backgroundColor: colors.stamp, opacity: 1 },
}));
