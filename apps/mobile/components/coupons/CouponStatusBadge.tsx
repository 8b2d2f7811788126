import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/contexts/ThemeContext';
import type { CouponStatus } from '@/hooks/coupons/useCouponStatus';
import { t } from '@/i18n';
import { radii, spacing } from '@/theme/layout';

/** Renders nothing while the Activate button stands for the status. */
export function CouponStatusBadge({ status }: { status: CouponStatus }) {
  const styles = useStyles();
  if (status === 'available' || status === 'activating') return null;

  const label = t(`coupons.states.${status}`);
  if (status !== 'activated')
    return <Tag label={label} icon={status === 'waiting' ? 'time-outline' : undefined} />;
  return (
    <View style={styles.activated}>
      <Icon name="checkmark" size={16} color="savings" />
      <Text variant="footnote" weight="semibold" color="savings">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  activated: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.md,
    backgroundColor: colors.savingsTint,
  },
}));
