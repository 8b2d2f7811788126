import { t } from '@/i18n';
import { formatNumber } from '@/utils/numbers';

/** Formats as `1 point` or `1,250 points`. */
export function formatPoints(points: number): string {
  return t('loyalty.pointCount', { count: points, points: formatNumber(points) });
}
