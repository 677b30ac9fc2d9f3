import { z } from 'zod';

import { i18n } from '@/locales/i18n';
import { formatWon } from '@/utils/money';
import { createTextSchema } from '@/utils/textSchema';

import { weightBands } from './queries';

const MAX_MEDICINE_LENGTH = 40;
const PRICE_RANGE = { min: 100, max: 2_000_000 };
const QUANTITY_RANGE = { min: 1, max: 999 };

// Separators must mark thousands, so that "15,00" and "15.000" are refused and not guessed.
const DIGITS_PATTERN = /^(\d+|\d{1,3}([, ]\d{3})+)$/;
// A Korean keyboard's won key types a backslash.
const CURRENCY_PATTERN = /^(₩|\\|krw)|(원|won|krw)$/gi;
const COUNTER_PATTERN = /(개|정|알|포|병)$/;

function parseWholeNumber(text: string, unitPattern: RegExp): number {
  const digits = text.normalize('NFKC').trim().replace(unitPattern, '').trim();
  return DIGITS_PATTERN.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}

/** Reads "15000", "15,000", "15000원" and "₩15,000". Returns NaN for anything else. */
export function parsePrice(text: string): number {
  return parseWholeNumber(text, CURRENCY_PATTERN);
}

/** Reads "6", "6개" and "6정". Returns NaN for anything else. */
export function parseQuantity(text: string): number {
  return parseWholeNumber(text, COUNTER_PATTERN);
}

function describePriceRange(): string {
  const { min, max } = PRICE_RANGE;
  return i18n.t('medicinePrices.form.priceRange', { min: formatWon(min), max: formatWon(max) });
}

const requiredChoice = { error: () => i18n.t('common.validation.required') };
const invalidQuantity = {
  error: () => i18n.t('medicinePrices.form.quantityRange', QUANTITY_RANGE),
};

export const priceFormSchema = z.object({
  medicine: createTextSchema(1, MAX_MEDICINE_LENGTH),
  weightBand: z.enum(weightBands, requiredChoice),
  quantity: z
    .string()
    .transform(parseQuantity)
    .pipe(
      z
        .number(invalidQuantity)
        .min(QUANTITY_RANGE.min, invalidQuantity)
        .max(QUANTITY_RANGE.max, invalidQuantity),
    ),
  priceKrw: z
    .string()
    .transform(parsePrice)
    .pipe(
      z
        .number({ error: () => i18n.t('medicinePrices.form.priceFormat') })
        .min(PRICE_RANGE.min, { error: describePriceRange })
        .max(PRICE_RANGE.max, { error: describePriceRange }),
    ),
  prescription: z.boolean(requiredChoice),
});
