import { StyleSheet } from 'react-native';

import { BrandCard } from '@/components/ui/BrandCard';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import type { MonthlySaving } from '@/services/api/types';
import { formatMoney } from '@/utils/money';

import { MonthlyChart } from './MonthlyChart';

interface SavingsSummaryProps {
  totalCents: number | undefined;
  months: MonthlySaving[] | undefined;
}

export function SavingsSummary({ totalCents, months }: SavingsSummaryProps) {
  const { isLargeText } = useTheme();
  return (
    <BrandCard style={styles.card}>
      <Text variant="footnote" color="onBrandMuted">
        {t('savings.totalLabel')}
      </Text>
      <Text variant={isLargeText ? 'largeTitle' : 'display'} color="onBrand">
        {totalCents === undefined ? '–' : formatMoney(totalCents)}
      </Text>
      {months?.some((month) => month.savedCents > 0) && <MonthlyChart months={months} />}
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
});
