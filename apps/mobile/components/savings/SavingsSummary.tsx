import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import type { MonthlySaving } from '@/services/api/types';
import { radii } from '@/theme/layout';
import { formatMoney } from '@/utils/money';

import { MonthlyChart } from './MonthlyChart';

interface SavingsSummaryProps {
  totalCents: number | undefined;
  months: MonthlySaving[] | undefined;
}

export function SavingsSummary({ totalCents, months }: SavingsSummaryProps) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[colors.brandGradientStart, colors.brandGradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Text variant="footnote" color="onBrandMuted">
        {t('savings.totalLabel')}
      </Text>
      <Text variant="display" color="onBrand">
        {totalCents === undefined ? '–' : formatMoney(totalCents)}
      </Text>
      {months?.some((month) => month.savedCents > 0) && <MonthlyChart months={months} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: radii.xl },
});
