import type { Forecast } from '@/features/weather/forecast';
import type { Schemas } from '@/services/api/client';
import type { WidgetImage } from '@/services/device/liveStatus/snapshot';

export type StatusEntry = Pick<
  Schemas['EntryResponse'],
  'dogId' | 'type' | 'at' | 'authorNickname' | 'photoUrl'
>;

export type StatusSlot = {
  dog: { id: string; name: string };
  medication: { name: string };
  scheduledAt: string;
  dueUntil: string;
  doses: Pick<Schemas['DoseResponse'], 'at' | 'giverNickname'>[];
};

export type CareData = {
  /** When the log was fetched, in epoch milliseconds. */
  updatedAt: number;
  dogs: Pick<Schemas['DogResponse'], 'id' | 'name' | 'photoUrl'>[];
  /** Newest first. */
  entries: StatusEntry[];
  slots: StatusSlot[];
};

export type WeatherData = { updatedAt: number; forecast: Forecast };

/** Everything that a snapshot is built from. `care` and `weather` are null until first fetched. */
export type StatusData = {
  isSignedIn: boolean;
  care: CareData | null;
  weather: WeatherData | null;
  areaName: string | null;
  image: WidgetImage;
};

/** Narrows the dogs and entries to the dog that the Log shows. Doses stay those of every dog. */
export function selectDog(care: CareData, dogId: string | null): CareData {
  const dogs = care.dogs.filter((dog) => dog.id === dogId);
  if (dogs.length === 0) return care;
  return { ...care, dogs, entries: care.entries.filter((entry) => entry.dogId === dogId) };
}

/** Today's latest photo, else a dog's profile photo. */
export function findPhotoUrl({ entries, dogs }: CareData): string | null {
  return [...entries, ...dogs].find(({ photoUrl }) => photoUrl)?.photoUrl ?? null;
}

/** Returns null for a forecast without advice, which must not replace a stored one. */
export function toWeatherData(forecast: Forecast, updatedAt: number): WeatherData | null {
  // The widgets do not draw the sources' rows, which are most of a forecast's size.
  return forecast.walkAdvice && { updatedAt, forecast: { ...forecast, sources: [] } };
}
