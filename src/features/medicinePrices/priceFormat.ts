import { i18n } from '@/locales/i18n';

import type { PriceGroup, WeightBand } from './queries';

export function formatWeightBand(weightBand: WeightBand): string {
  if (weightBand === 'under 5') return i18n.t('medicinePrices.bands.lightest');
  if (weightBand === '20+') return i18n.t('medicinePrices.bands.heaviest');
  return i18n.t('medicinePrices.bands.range', { range: weightBand });
}

export function formatPrescription({ prescriptionCount, n: priceCount }: PriceGroup): string {
  if (prescriptionCount === 0) return i18n.t('medicinePrices.prescription.notNeeded');
  if (prescriptionCount === priceCount) return i18n.t('medicinePrices.prescription.needed');
  return i18n.t('medicinePrices.prescription.varies');
}

/** Pharmacies can show one medicine under spellings that differ in case and spacing. */
export function isSameMedicine(firstName: string, secondName: string): boolean {
  const getKey = (name: string): string => name.normalize('NFKD').toLowerCase().replace(/\s/g, '');
  return getKey(firstName) === getKey(secondName);
}
