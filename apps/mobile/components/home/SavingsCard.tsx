import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { formatPoints } from '@/components/loyalty/formatPoints';
import { BrandCard } from '@/components/ui/BrandCard';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, useTheme } from '@/contexts/ThemeContext';
import { useProfile } from '@/hooks/account/useProfile';
import { usePoints, useRewards } from '@/hooks/loyalty/useLoyalty';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { BORDER_WIDTH, spacing } from '@/theme/layout';
import { countDaysBetween, formatMonthName, getDateInTimezone } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

/** Up to this account age, a month's name without its year is unambiguous. */
const MONTH_ONLY_DAY_COUNT = 330;
/** From this amount on, the largest type no longer fits one line. */
const LONG_AMOUNT_CENTS = 100_000;

function describePeriod(startDate: string, today: string): string {
  const month = formatMonthName(startDate);
  const isRecent = countDaysBetween(startDate, today) <= MONTH_ONLY_DAY_COUNT;
  return t('home.since', { month: isRecent ? month : `${month} ${startDate.slice(0, 4)}` });
}

export function SavingsCard({ savedCents }: { savedCents: number }) {
  const styles = useStyles();
  const router = useRouter();
  const { isLargeText } = useTheme();
  const hasIllustration = !useIsNarrow();
  const profile = useProfile().data;
  const today = useToday();
  const amount = formatMoney(savedCents);

  return (
    <BrandCard style={styles.card}>
      <Touchable
        aria-label={t('home.savingsLabel', { amount })}
        onPress={() => router.navigate('/savings')}
        style={styles.savings}
      >
        <View style={styles.savingsText}>
          {profile && (
            <Text variant="footnote" color="onBrandMuted">
              {describePeriod(getDateInTimezone(profile.createdAt, profile.retailerTimezone), today)}
            </Text>
          )}
          <Text
            variant={savedCents < LONG_AMOUNT_CENTS && !isLargeText ? 'display' : 'largeTitle'}
            color="onBrand"
          >
            {amount}{' '}
            <Text
              variant={isLargeText ? 'footnote' : 'subheading'}
              weight="medium"
              color="onBrand"
              style={styles.savedLabel}
            >
              {t('home.saved')}
            </Text>
          </Text>
          <View style={styles.inline}>
            <Text variant="footnote" color="onBrandMuted">
              {t('home.savingsHistory')}
            </Text>
            <Icon name="chevron-forward" size={14} color="onBrandMuted" />
          </View>
        </View>
        {hasIllustration && <Illustration name="shopping-bags" size={88} />}
      </Touchable>
      <PointsRow />
    </BrandCard>
  );
}

function PointsRow() {
  const styles = useStyles();
  const router = useRouter();
  const balance = usePoints().data?.balance;
  const rewards = useRewards().data ?? [];
  const readyCount = rewards.filter((reward) => reward.pointCost <= (balance ?? 0)).length;

  return (
    <Touchable onPress={() => router.navigate('/loyalty')} style={styles.points}>
      <View style={styles.inline}>
        <Icon name="star" size={18} color="stamp" />
        <Text variant="subheading" color="onBrand" style={styles.balance}>
          {balance === undefined ? t('home.points') : formatPoints(balance)}
        </Text>
      </View>
      <View style={styles.inline}>
        <Text variant="footnote" color="onBrandMuted">
          {t('home.rewardsReady', { count: readyCount })}
        </Text>
        <Icon name="chevron-forward" size={14} color="onBrandMuted" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingHorizontal: 20 },
  savings: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  savingsText: { flex: 1 },
  // A nested line height would replace the amount's on Android.
  savedLabel: { lineHeight: undefined },
  balance: { flexShrink: 1 },
  inline: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  points: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: 14,
    paddingBottom: spacing.lg,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.brandFill,
  },
}));
