/** The phone remembers today's viewed places, so that the server needs no browsing history. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { httpClient } from '@/services/api/client';
import { getSeoulDay } from '@/utils/seoulTime';

const STORAGE_KEY = 'placeViews';

type PlaceIdsByDay = Partial<Record<string, string[]>>;

async function readViewedPlaceIds(day: string): Promise<string[]> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return (JSON.parse(json ?? '{}') as PlaceIdsByDay)[day] ?? [];
}

/** Reports a detail view, at most once per place and day. A failed report is not remembered. */
export async function reportPlaceView(placeId: string, currentTime: Date): Promise<void> {
  const day = getSeoulDay(currentTime);
  if ((await readViewedPlaceIds(day)).includes(placeId)) return;
  await httpClient.POST('/places/{place_id}/views', { params: { path: { place_id: placeId } } });
  // Read again, since another report may have finished during the request.
  const placeIds = [...(await readViewedPlaceIds(day)), placeId];
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ [day]: placeIds }));
}

export async function deletePlaceViews(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
}
