import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useHasSpareHeight } from '@/hooks/useHasSpareHeight';
import { t } from '@/i18n';
import { spacing, TOUCH_TARGET } from '@/theme/layout';

export function CardHeader({ leading, trailing }: { leading?: ReactNode; trailing?: ReactNode }) {
  const hasSubtitle = useHasSpareHeight() && !leading;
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
