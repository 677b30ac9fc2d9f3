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

/** A forecast belongs to its area, and the app's cached one can be older than a task's. */
function selectWeather(state: StoredState, changes: Partial<StoredState>): WeatherData | null {
  const { weather = null, areaName = state.areaName } = changes;
  if (areaName !== state.areaName || !state.weather) return weather;
  return weather && weather.updatedAt >= state.weather.updatedAt ? weather : state.weather;
}

export async function saveState(changes: Partial<StoredState>): Promise<void> {
  const state = await loadState();
  const weather = selectWeather(state, changes);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...state, ...changes, weather }));
}

export async function deleteState(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
}
