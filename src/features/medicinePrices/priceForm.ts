import { z } from 'zod';

import { i18n } from '@/locales/i18n';
import { formatKrw } from '@/utils/money';
import { requiredChoice } from '@/utils/requiredChoice';
import { createTextSchema } from '@/utils/textSchema';
import { parseWholeNumber } from '@/utils/wholeNumber';

import { weightBands } from './queries';

const MAX_MEDICINE_LENGTH = 40;
const PRICE_RANGE = { min: 100, max: 2_000_000 };
const QUANTITY_RANGE = { min: 1, max: 999 };

/** Reads "6", "6개" and "6정". Returns null for anything else. */
export function parseQuantity(text: string): number | null {
  return parseWholeNumber(text.replace(/[개정알포병]\s*$/, ''));
}

function describePriceRange(): string {
  const { min, max } = PRICE_RANGE;
  return i18n.t('medicinePrices.form.priceRange', { min: formatKrw(min), max: formatKrw(max) });
}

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
    .transform(parseWholeNumber)
    .pipe(
      z
        .number({ error: () => i18n.t('medicinePrices.form.priceFormat') })
        .min(PRICE_RANGE.min, { error: describePriceRange })
        .max(PRICE_RANGE.max, { error: describePriceRange }),
    ),
  prescription: z.boolean(requiredChoice),
});
