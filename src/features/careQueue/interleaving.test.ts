import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { buildLogView } from '@/features/careLog/logView';
import { endSession, startSession } from '@/services/session/sessionStore';
import { buildDog, buildEntry, stubLog } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { createFakePhotos } from '@tests/fakePhotos';

import { getQueueItems, getSessionQueue, replayQueue } from './sessionQueue';

const photos = createFakePhotos();

/** A request waits until an `answer` or a `lose` step, so other steps run while it is in flight. */
const STEPS = [
  'tap',
  'undoNewest',
  'undoOldest',
  'restart',
  'disconnect',
  'reconnect',
  'answer',
  'loseRequest',
  'loseResponse',
] as const;
type Step = (typeof STEPS)[number];
type Outcome = Extract<Step, 'answer' | 'loseRequest' | 'loseResponse'>;

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startApp(): Promise<void> {
  await endSession();
  await startSession({ token: 'token', userId: 'user' });
  await getSessionQueue()!.load();
}

/** Returns the function that completes the requests in flight with an outcome. */
function interceptRequests(): (outcome: Outcome) => Promise<void> {
  const serverFetch = globalThis.fetch;
  const resolvers: ((outcome: Outcome) => void)[] = [];
  globalThis.fetch = async (request) => {
    const outcome = await new Promise<Outcome>((resolve) => resolvers.push(resolve));
    const response = outcome === 'loseRequest' ? null : await serverFetch(request);
    if (!response || outcome === 'loseResponse') throw new TypeError('Network request failed');
    return response;
  };
  return async (outcome) => {
    resolvers.splice(0).forEach((resolve) => resolve(outcome));
    await flushPromises();
  };
}

async function checkSteps(steps: Step[]): Promise<void> {
  fakeApi.reset();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await startApp();
  const storedEntries = stubLog();
  const completeRequests = interceptRequests();
  const expectedIds: string[] = [];

  async function runStep(step: Step, index: number): Promise<void> {
    const queue = getSessionQueue()!;
    if (step === 'tap') {
      expectedIds.push(`entry-${index}`);
      await queue.enqueue(
        { kind: 'createEntry', entry: buildEntry({ id: `entry-${index}` }) },
        photos,
      );
    } else if (step === 'undoNewest' || step === 'undoOldest') {
      const id = step === 'undoNewest' ? expectedIds.pop() : expectedIds.shift();
      if (id) await queue.enqueue({ kind: 'deleteEntry', entry: buildEntry({ id }) }, photos);
    } else if (step === 'restart') {
      await startApp();
      await completeRequests(index % 2 === 0 ? 'answer' : 'loseRequest');
    } else if (step === 'disconnect' || step === 'reconnect') {
      onlineManager.setOnline(step === 'reconnect');
    } else {
      await completeRequests(step);
    }
    void replayQueue(photos);
    await flushPromises();
  }

  function listVisibleIds(): string[] {
    const log = { items: [...storedEntries.values()], nextCursor: null, previousEntries: [] };
    const { entries } = buildLogView('2027-01-13', log, getQueueItems(), [buildDog()]);
    return entries.map(({ id }) => id).sort();
  }

  for (const [index, step] of steps.entries()) {
    await runStep(step, index);
    expect(listVisibleIds()).toEqual([...expectedIds].sort());
  }
  await runStep('reconnect', steps.length);
  while (getQueueItems().some((item) => !item.failureCode)) await runStep('answer', steps.length);

  expect([...storedEntries.keys()]).toEqual(expectedIds);
  expect(getQueueItems()).toEqual([]);
}

test('no interleaving of taps, undo, restarts and network faults loses or doubles an entry', async () => {
  const step = fc.oneof(fc.constantFrom<Step>('tap', 'answer'), fc.constantFrom(...STEPS));

  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), checkSteps), {
    seed: 20270113,
    numRuns: 150,
  });
}, 120_000);
