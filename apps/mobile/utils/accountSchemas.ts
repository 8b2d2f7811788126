import { z } from 'zod';

import { t } from '@/i18n';

import { countCodePoints } from './text';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
/** bcrypt's input limit. */
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;
const MAX_FIRST_NAME_LENGTH = 40;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, t('auth.validation.emailMissing'))
  .max(MAX_EMAIL_LENGTH, t('auth.validation.emailInvalid'))
  // Looser than `z.email()`, which rejects internationalized domains.
  .regex(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/, t('auth.validation.emailInvalid'));

const passwordSchema = z
  .string()
  .refine(
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
    t('auth.validation.passwordTooShort', { length: MIN_PASSWORD_LENGTH }),
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    t('auth.validation.passwordTooLong'),
  );

export const emailFormSchema = z.object({ email: emailSchema });

export const passwordSignInFormSchema = z.object({ email: emailSchema, password: passwordSchema });

export const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, t('auth.validation.codeIncomplete', { length: CODE_LENGTH })),
});

/** A blank name becomes null, which removes the stored one. */
export const firstNameFormSchema = z.object({
  firstName: z
    .string()
    .trim()
    .refine(
      (firstName) => countCodePoints(firstName) <= MAX_FIRST_NAME_LENGTH,
      t('auth.validation.firstNameTooLong', { length: MAX_FIRST_NAME_LENGTH }),
    )
    .transform((firstName) => firstName || null),
});

export function createPasswordChangeFormSchema(hasPassword: boolean) {
  return z.object({
    currentPassword: z.string().min(hasPassword ? 1 : 0, t('auth.validation.currentPasswordMissing')),
    password: passwordSchema,
  });
}

/** Returns the sign-in code in typed or pasted `text`, which may be spaced or part of a sentence. */
export function extractCode(text: string): string {
  const completeCode = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`).exec(text)?.[0];
  return completeCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
