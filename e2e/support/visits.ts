import { callDevRoute, type TestUser } from './users';

/** Records one visit on each of the first `dayCount` days of December 2026, then resets the clock. */
export async function recordPastVisits(
  user: TestUser,
  visit: { dogId: string; placeId: string },
  dayCount: number,
): Promise<void> {
  for (let day = 1; day <= dayCount; day += 1) {
    await callDevRoute('PUT', '/dev/clock', { currentTime: new Date(Date.UTC(2026, 11, day)) });
    await user.api.POST('/visits', { body: visit });
  }
  await callDevRoute('PUT', '/dev/clock', { currentTime: null });
}
