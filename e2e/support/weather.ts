import { callDevRoute } from './users';

/** A scenario with the same temperature and `reading` in every hour. */
export function buildConstantWeather(temperature: number, reading: object = {}): object {
  return {
    temperatures: Array(24).fill(temperature),
    readings: Object.fromEntries(Array.from({ length: 24 }, (_, hour) => [hour, reading])),
  };
}

/** The server keeps `scenario` for later tests. The default is a fair day. */
export async function setWeather(scenario = buildConstantWeather(18)): Promise<void> {
  await callDevRoute('PUT', '/dev/weather', scenario);
}
