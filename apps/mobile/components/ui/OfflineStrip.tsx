import { View } from 'react-native';

import { createStyles, useTheme } from '@/contexts/ThemeContext';
import type { Resource } from '@/hooks/resource';
import { t } from '@/i18n';
import { useConnectionStore } from '@/stores/connectionStore';
import { GUTTER, radii, spacing } from '@/theme/layout';
import { countDaysBetween, formatShortDate, formatTime, getDateInTimezone } from '@/utils/dates';

import { Icon } from './Icon';
import { Text } from './Text';

export type Freshness = Pick<Resource<unknown>, 'data' | 'error' | 'updatedAt'>;

function describeLastUpdate(status: string, updatedAt: number): string {
  const date = getDateInTimezone(updatedAt);
  const time = formatTime(updatedAt);
  const ageInDays = countDaysBetween(date, getDateInTimezone(Date.now()));
  if (ageInDays === 0) return t('common.freshness.updatedToday', { status, time });
  if (ageInDays === 1) return t('common.freshness.updatedYesterday', { status, time });
  return t('common.freshness.updatedOn', { status, date: formatShortDate(date), time });
}

/** Shows the age of cached data while the phone is offline or after a failed refresh. */
export function OfflineStrip({ resource, isOnBrand = false }: { resource: Freshness; isOnBrand?: boolean }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isOffline = useConnectionStore((state) => state.isOffline);
  if (resource.data === undefined || (!isOffline && !resource.error)) return null;

  const status = isOffline ? t('common.freshness.offline') : t('common.freshness.refreshFailed');
  const color = isOnBrand ? 'onBrandMuted' : 'muted';
  return (
    <View role="status" aria-live="polite" style={[styles.strip, isOnBrand && styles.onBrand]}>
      {!isLargeText && <Icon name="cloud-offline-outline" size={16} color={color} />}
      <Text variant="caption" color={color} style={styles.label}>
        {resource.updatedAt > 0 ? describeLastUpdate(status, resource.updatedAt) : status}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: GUTTER,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: isLargeText ? spacing.xxs : spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.fill,
  },
  onBrand: { backgroundColor: colors.brandFill },
  label: { flex: 1 },
}));
