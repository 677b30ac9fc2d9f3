import type { QueueItem } from '@/features/careQueue/operations';
import { buildDog, buildEntry } from '@tests/careFixtures';

import type { LogEntry } from './entryTypes';
import { buildLogView, summarizeCounter } from './logView';
import type { LogDay } from './queries';

const DAY = '2027-01-13';
const EMPTY_LOG: LogDay = { items: [], nextCursor: null, previousEntries: [] };

function buildQueueItem(entry: LogEntry, failureCode?: string): QueueItem {
  return { id: entry.id, operation: { kind: 'createEntry', entry }, failureCode };
}

test('a rejected entry does not count', () => {
  const queueItems = [buildQueueItem(buildEntry(), 'time_in_future')];

  const view = buildLogView(DAY, EMPTY_LOG, queueItems, [buildDog()]);

  expect(summarizeCounter(view, 'pee').count).toBe(0);
});

test('an entry queued at 23:50 stays on its own day, as the last one before the next', () => {
  const entry = buildEntry({ at: '2027-01-12T23:50:00+09:00' });

  const view = buildLogView(DAY, EMPTY_LOG, [buildQueueItem(entry)], [buildDog()]);

  expect(summarizeCounter(view, 'pee')).toEqual({ count: 0, lastAt: entry.at });
});

test('an earlier entry of a dog outside the filter is not the last one', () => {
  const previousEntries = [buildEntry({ dogId: 'ruby', at: '2027-01-12T20:00:00+09:00' })];

  const view = buildLogView(DAY, { ...EMPTY_LOG, previousEntries }, [], [buildDog()]);

  expect(summarizeCounter(view, 'pee').lastAt).toBeUndefined();
});
