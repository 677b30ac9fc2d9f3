import { getLanguage } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';

export type Region = Schemas['RegionResponse'];

/** "성수동1가", or its romanisation in English when the source has one. */
export function formatRegionName(region: Region): string {
  return (getLanguage() === 'en' && region.region3En) || region.region3;
}

/** "서울특별시 성동구", "Seongdong-gu, Seoul" */
export function formatRegionParents(region: Region): string {
  return getLanguage() === 'en' && region.region1En
    ? [region.region2En, region.region1En].filter(Boolean).join(', ')
    : [region.region1, region.region2].filter(Boolean).join(' ');
}
