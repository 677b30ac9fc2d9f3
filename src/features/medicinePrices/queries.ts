import {
  keepPreviousData,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, cursorPagination, httpClient, type Schemas } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

export type WeightBand = Schemas['WeightBand'];
export type MedicinePrice = Schemas['MedicinePriceResponse'];
export type PriceGroup = Schemas['MedicinePriceGroup'];
export type PriceGroupKey = { placeId: string; medicine: string; weightBand: WeightBand };

export const weightBands: readonly WeightBand[] = ['under 5', '5–10', '10–20', '20+'];

export function usePricesQuery({
  placeId,
  medicine,
  weightBand,
}: PriceGroupKey): UseInfiniteQueryResult<InfiniteData<{ items: MedicinePrice[] }>, unknown> {
  return api.useInfiniteQuery(
    'get',
    '/places/{place_id}/medicine-prices',
    { params: { path: { place_id: placeId }, query: { medicine, weightBand } } },
    cursorPagination,
  );
}

export function useComparisonQuery({
  placeId,
  medicine,
  weightBand,
}: PriceGroupKey): UseQueryResult<Schemas['PriceComparison'], unknown> {
  return api.useQuery('get', '/places/{place_id}/medicine-prices/nearby', {
    params: { path: { place_id: placeId }, query: { medicine, weightBand } },
  });
}

export function useMedicineSuggestions(text: string): string[] {
  const { data } = api.useQuery(
    'get',
    '/medicines',
    { params: { query: { q: text } } },
    { enabled: text !== '', placeholderData: keepPreviousData, meta: { persistLimit: 0 } },
  );
  return data?.items ?? [];
}

function invalidatePrices(): void {
  void invalidateRoutes(
    '/places/{place_id}',
    '/places/{place_id}/medicine-prices',
    '/places/{place_id}/medicine-prices/nearby',
    '/medicines',
  );
}

export async function createPrice(body: Schemas['MedicinePriceRequest']): Promise<void> {
  await httpClient.POST('/medicine-prices', { body });
  invalidatePrices();
}

export async function deletePrice(id: string): Promise<void> {
  await httpClient.DELETE('/medicine-prices/{price_id}', { params: { path: { price_id: id } } });
  invalidatePrices();
}
