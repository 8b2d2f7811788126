const MASK = '[masked]';

const SENSITIVE_KEY = /authorization|cookie|password|token|email|qrpayload|firstname/i;

/** Identifiers that Sentry needs unchanged to store and symbolicate a report. */
const IDENTIFIER_KEY = /^(?:(?:event|trace|span|parent_span|debug|code)_id|code_file|release|dist)$/;

const REPLACEMENTS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/\b(Bearer\s+)[\w.~+/=-]+/gi, `$1${MASK}`],
  [/\beyJ[\w-]+\.[\w-]+\.[\w-]*/g, MASK],
  [/\b(MKG1(?::|%3A))[\w-]+/gi, `$1${MASK}`],
  // The bounds, which are those of an e-mail address, keep the search linear in the text's length.
  [/[\p{L}\p{N}._%+'-]{1,64}(?:@|%40)[\p{L}\p{N}.-]{1,255}\.\p{L}{2,}/gu, MASK],
  [/("\w*(?:password|token|code)"\s*:\s*")(?:[^"\\]|\\.)*/gi, `$1${MASK}`],
  [/(\bjoin\/|[?&]code=)[\w-]+/gi, `$1${MASK}`],
  [/(?<![\w.-])\d{6}(?![\w-])/g, MASK],
];

function scrubText(text: string): string {
  return REPLACEMENTS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

function scrubField(key: string, value: unknown): unknown {
  if (SENSITIVE_KEY.test(key)) return MASK;
  return IDENTIFIER_KEY.test(key) ? value : scrubValue(value);
}

function scrubValue(value: unknown): unknown {
  if (typeof value === 'string') return scrubText(value);
  if (Array.isArray(value)) return value.map(scrubValue);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, field]) => [key, scrubField(key, field)]));
}

/**
 * Returns a copy of `report` without e-mail addresses, passwords, bearer tokens, sign-in codes, invite codes
 * or QR tokens. `report` must be free of cycles.
 */
export function scrubReport<Report extends object>(report: Report): Report {
  return scrubValue(report) as Report;
}
