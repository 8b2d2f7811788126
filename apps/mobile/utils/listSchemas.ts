import { z } from 'zod';

import { t } from '@/i18n';

import { LIST_LIMITS } from './listLimits';
import { countCodePoints } from './text';

const INVITE_CODE_PATTERN = /^[A-Z0-9]{8}$/;

function buildTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, t('lists.limits.length', { max: maxLength }));
}

export const listNameSchema = z.object({
  name: buildTextSchema(LIST_LIMITS.nameLength).min(1, t('lists.name.required')),
});

export const listItemSchema = z.object({
  text: buildTextSchema(LIST_LIMITS.itemTextLength).min(1, t('lists.item.textRequired')),
  quantity: buildTextSchema(LIST_LIMITS.quantityLength),
});

/** Accepts a code in any case and with spaces or hyphens, or a pasted invitation that contains its link. */
export const inviteSchema = z.object({
  code: z
    .string()
    .transform((input) => (/\/join\/(\w+)/.exec(input)?.[1] ?? input).replace(/[\s-]/g, '').toUpperCase())
    .refine((code) => INVITE_CODE_PATTERN.test(code), t('lists.join.invalid')),
});
