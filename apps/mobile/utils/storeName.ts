import { t } from '@/i18n';
import type { Store } from '@/services/api/types';

/** Shortens `Damson Riverside` to `Riverside`. */
export function formatShortStoreName({ name }: Store): string {
  const prefix = `${t('common.appName')} `;
  return name.startsWith(prefix) ? name.slice(prefix.length) : name;
}
