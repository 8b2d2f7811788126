import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { t } from '@/i18n';
import { spacing, TOUCH_TARGET } from '@/theme/layout';

const SHORT_SCREEN_HEIGHT = 700;

export function CardHeader({ leading, trailing }: { leading?: ReactNode; trailing?: ReactNode }) {
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  // The code and the coupons below it need the space more.
  const hasSubtitle = !leading && !isLargeText && height >= SHORT_SCREEN_HEIGHT;
  return (
    <View>
      <View style={styles.row}>
        {leading}
        <Text role="heading" variant="largeTitle" color="onBrand" style={styles.title}>
          {t('card.title')}
        </Text>
        {trailing}
      </View>
      {hasSubtitle && <Text color="onBrandMuted">{t('card.subtitle')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  title: { flex: 1 },
});
