import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { countDaysBetween, formatShortDate } from '@/utils/dates';

const URGENT_DAY_COUNT = 3;

export function CouponExpiry({ validTo }: { validTo: string }) {
  const dayCount = countDaysBetween(useToday(), validTo);
  if (dayCount <= URGENT_DAY_COUNT) {
    return (
      <Tag
        tone="earned"
        label={dayCount === 0 ? t('coupons.lastDay') : t('coupons.daysLeft', { count: dayCount })}
      />
    );
  }
  return (
    <Text variant="footnote" color="muted">
      {t('coupons.until', { date: formatShortDate(validTo) })}
    </Text>
  );
}
