import { useRouter, type Href } from 'expo-router';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/contexts/ThemeContext';
import { useCoupons } from '@/hooks/coupons/useCoupons';
import { usePoints } from '@/hooks/loyalty/useLoyalty';
import { t } from '@/i18n';
import type { ColorName } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { formatNumber } from '@/utils/numbers';

/** A longer number overflows its tile at a width of 320. */
const MAX_TITLE_LENGTH = 6;

interface StatProps {
  icon: IconName;
  iconColor: ColorName;
  /** Undefined until it has loaded. */
  count: number | undefined;
  label: string;
  href: Href;
}

function Stat({ icon, iconColor, count, label, href }: StatProps) {
  const styles = useStyles();
  const router = useRouter();
  const value = count === undefined ? '–' : formatNumber(count);
  return (
    <Touchable aria-label={`${value} ${label}`} onPress={() => router.navigate(href)} style={styles.stat}>
      <View style={styles.value}>
        <Icon name={icon} color={iconColor} />
        <Text variant={value.length > MAX_TITLE_LENGTH ? 'subheading' : 'title'} color="onBrand">
          {value}
        </Text>
      </View>
      <Text variant="footnote" color="onBrandMuted">
        {label}
      </Text>
    </Touchable>
  );
}

export function CardStats() {
  const styles = useStyles();
  const balance = usePoints().data?.balance;
  const activeCount = useCoupons().data?.filter((coupon) => coupon.state === 'activated').length;
  return (
    <View style={styles.stats}>
      <Stat
        icon="star"
        iconColor="stamp"
        count={balance}
        label={t('card.points', { count: balance ?? 0 })}
        href="/loyalty"
      />
      <Stat
        icon="ticket"
        iconColor="onBrand"
        count={activeCount}
        label={t('card.activeCoupons', { count: activeCount ?? 0 })}
        href="/offers?segment=coupons"
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  stats: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.md },
  stat: {
    justifyContent: 'space-between',
    flex: isLargeText ? undefined : 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.brandFill,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
