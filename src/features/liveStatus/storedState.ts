/** What a background task needs besides the care data, and cannot learn without the screens. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { WidgetImage } from '@/services/device/liveStatus/snapshot';
import type { Coordinate } from '@/services/device/location';

import type { WeatherData } from './statusData';

export type StoredState = {
  isLiveStatusOn: boolean;
  /** The dog that the Log is narrowed to. */
  dogId: string | null;
  coordinate: Coordinate | null;
  areaName: string | null;
  weather: WeatherData | null;
  /** `image` is the copy of `url`, or of the mascot if that is null. */
  photo: { url: string | null; image: WidgetImage } | null;
};

const STORAGE_KEY = 'liveStatus';

const initialState: StoredState = {
  isLiveStatusOn: false,
  dogId: null,
  coordinate: null,
  areaName: null,
  weather: null,
  photo: null,
};

export async function loadState(): Promise<StoredState> {
  return { ...initialState, ...JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}') };
}

export async function saveState(changes: Partial<StoredState>): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...(await loadState()), ...changes }));
}

export async function deleteState(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
}
