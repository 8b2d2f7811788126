import { t } from '@/i18n';
import { errors } from '@/i18n/en/errors';

import { RequestError } from './errors';

function isKnownCode(code: string): code is keyof typeof errors.byCode {
  return code in errors.byCode;
}

export function describeErrorCode(code: string): string {
  return isKnownCode(code) ? t(`errors.byCode.${code}`) : t('errors.unknown');
}

/** Returns the shopper's message for any error. */
export function describeError(error: unknown): string {
  return error instanceof RequestError ? describeErrorCode(error.code) : t('errors.unknown');
}
