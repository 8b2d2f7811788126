import { t } from '@/i18n';
import type { Recipe } from '@/services/api/types';

const MINUTES_PER_HOUR = 60;

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return t('recipes.duration.minutes', { minutes });
  return minutes === 0
    ? t('recipes.duration.hours', { hours })
    : t('recipes.duration.both', { hours, minutes });
}

/** Formats a recipe's time and occasion as `20 min · Quick`. */
export function formatRecipeSummary({ minutes, occasion }: Recipe): string {
  return t(`recipes.summary.${occasion}`, { duration: formatDuration(minutes) });
}
