import { t } from '@/i18n';

export function formatPointCount(points: number): string {
  return points.toLocaleString('en-GB');
}

/** Formats as `1 point` or `1,250 points`. */
export function formatPoints(points: number): string {
  return t('loyalty.pointCount', { count: points, points: formatPointCount(points) });
}
