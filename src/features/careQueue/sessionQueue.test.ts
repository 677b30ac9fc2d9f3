import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { endSession, startSession } from '@/services/session/sessionStore';
import { buildDose, buildEntry, stubLog } from '@tests/careFixtures';
import { createValidationResponse, fakeApi } from '@tests/fakeApi';
import { createFakePhotos } from '@tests/fakePhotos';

import { MAX_QUEUE_LENGTH } from './CareQueue';
import type { Operation } from './operations';
import { saveQueueItems } from './queueStorage';
import { getQueueItems, getSessionQueue, replayQueue } from './sessionQueue';

const photos = createFakePhotos();

function signIn(userId = 'first-user'): Promise<void> {
  return startSession({ token: `${userId}-token`, userId });
}

/** Drops the queue's memory, as the end of the process does. */
async function restartApp(): Promise<void> {
  await endSession();
  await signIn();
}

function enqueue(operation: Operation): Promise<void> {
  return getSessionQueue()!.enqueue(operation, photos);
}

async function enqueueEntries(...ids: string[]): Promise<void> {
  for (const id of ids) await enqueue({ kind: 'createEntry', entry: buildEntry({ id }) });
}

beforeEach(() => signIn());

test('replays offline entries in order after a restart', async () => {
  const storedEntries = stubLog();
  onlineManager.setOnline(false);
  await enqueueEntries('C', 'A', 'B');
  await replayQueue(photos);
  await restartApp();

  onlineManager.setOnline(true);
  await replayQueue(photos);

  expect([...storedEntries.keys()]).toEqual(['C', 'A', 'B']);
  expect(getQueueItems()).toEqual([]);
});

test('resends the same id when the app dies before marking an entry sent', async () => {
  fakeApi.on('post', '/log', async ({ body }) => {
    await endSession();
    return buildEntry(body);
  });
  await enqueueEntries('A');
  await replayQueue(photos);

  stubLog();
  await signIn();
  await replayQueue(photos);

  expect(fakeApi.getRequests('post', '/log').map(({ body }) => body.id)).toEqual(['A', 'A']);
  expect(getQueueItems()).toEqual([]);
});

test('keeps a rejected entry as failed and sends the entries after it', async () => {
  fakeApi.on('post', '/log', ({ body }) =>
    body.id === 'B' ? createValidationResponse('at', 'time_in_future') : buildEntry(body),
  );
  await enqueueEntries('A', 'B', 'C');

  await replayQueue(photos);

  expect(fakeApi.getRequests('post', '/log').map(({ body }) => body.id)).toEqual(['A', 'B', 'C']);
  expect(getQueueItems()).toMatchObject([
    { operation: { entry: { id: 'B' } }, failureCode: 'time_in_future' },
  ]);
});

test('keeps every entry through a 401', async () => {
  fakeApi.fail('post', '/log', 401, 'unauthorized');
  await enqueueEntries('A', 'B');
  await replayQueue(photos);

  const storedEntries = stubLog();
  await signIn();
  await replayQueue(photos);

  expect([...storedEntries.keys()]).toEqual(['A', 'B']);
});

test.each([429, 500, 503])('stops at a %i and keeps the entry pending', async (status) => {
  fakeApi.fail('post', '/log', status);
  await enqueueEntries('A', 'B');

  await replayQueue(photos);

  expect(fakeApi.getRequests('post', '/log')).toHaveLength(1);
  expect(getQueueItems().map((item) => item.failureCode)).toEqual([undefined, undefined]);
});

test('sends nothing under another account', async () => {
  stubLog();
  await enqueueEntries('A');

  await endSession();
  await signIn('second-user');
  await replayQueue(photos);

  expect(fakeApi.getRequests('post', '/log')).toEqual([]);
  expect(getQueueItems()).toEqual([]);
});

test('stops a running replay when the account changes', async () => {
  fakeApi.on('post', '/media', async () => {
    await signIn('second-user');
    return { url: '/media/private/dog.jpg' };
  });
  stubLog();
  await enqueue({ kind: 'createEntry', entry: buildEntry({ photoUrl: 'file:///dog.jpg' }) });

  await replayQueue(photos);

  expect(fakeApi.getRequests('post', '/log')).toEqual([]);
});

test('uploads a queued photo, then deletes its local copy', async () => {
  fakeApi.on('post', '/media', { url: '/media/private/dog.jpg' });
  const storedEntries = stubLog();
  const entry = buildEntry({ type: 'photo', photoUrl: 'file:///documents/dog.jpg' });
  await enqueue({ kind: 'createEntry', entry });

  await replayQueue(photos);

  expect(storedEntries.get(entry.id)?.photoUrl).toBe('/media/private/dog.jpg');
  expect(photos.deletePersistedPhoto).toHaveBeenCalledWith('file:///documents/dog.jpg');
});

test('fails an entry whose photo file is missing, and continues', async () => {
  const storedEntries = stubLog();
  photos.openPhoto.mockRejectedValueOnce(new Error('No such file'));
  await enqueue({ kind: 'createEntry', entry: buildEntry({ photoUrl: 'file:///missing.jpg' }) });
  await enqueueEntries('B');

  await replayQueue(photos);

  expect([...storedEntries.keys()]).toEqual(['B']);
  expect(getQueueItems()).toMatchObject([{ failureCode: 'unknown' }]);
});

test.each([
  ['guards a dose that is sent at once', 60_000, false],
  ['stores a dose that is sent late even if its slot has one', -1, true],
])('%s', async (_title, guardOffsetMs, allowsDuplicate) => {
  fakeApi.on('post', '/doses', buildDose());
  const guardedUntil = Date.now() + guardOffsetMs;
  await enqueue({ kind: 'giveDose', dose: buildDose(), medicationName: 'Pill', guardedUntil });

  await replayQueue(photos);

  expect(fakeApi.getRequests('post', '/doses')[0]?.body).toMatchObject({ allowsDuplicate });
});

test('refuses an entry when the queue is full', async () => {
  const operation: Operation = { kind: 'createEntry', entry: buildEntry() };
  const items = Array.from({ length: MAX_QUEUE_LENGTH }, (_, index) => ({
    id: `${index}`,
    operation,
  }));
  await saveQueueItems('first-user', items);

  await expect(enqueue(operation)).rejects.toMatchObject({ code: 'queue_full' });
});

test('withdraws an entry that the phone cannot store', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));

  await expect(enqueueEntries('A')).rejects.toThrow('Disk full');

  expect(getQueueItems()).toEqual([]);
});

test('opens format version 1', async () => {
  await AsyncStorage.setItem(
    'careQueue:first-user',
    `{"version":1,"items":[
      {"id":"1","operation":{"kind":"createEntry","entry":{"id":"A","dogId":"koko","type":"meal",
        "at":"2027-01-13T02:00:00.000Z","value":"60g","photoUrl":null,"authorId":"first-user","authorNickname":"Mina"}}},
      {"id":"2","failureCode":"dose_already_given","operation":{"kind":"giveDose","medicationName":"Pill","guardedUntil":1,
        "dose":{"id":"B","medicationId":"pill","scheduledAt":"2027-01-12T23:00:00Z","at":"2027-01-12T23:05:00Z","givenBy":"first-user","giverNickname":"Mina"}}}]}`,
  );

  await getSessionQueue()!.load();

  expect(getQueueItems().map(({ operation }) => operation.kind)).toEqual([
    'createEntry',
    'giveDose',
  ]);
});

test.each(['{"version":2,"items":[]}', '{"version":1,"ite'])(
  'backs up the unreadable value %s',
  async (storedValue) => {
    await AsyncStorage.setItem('careQueue:first-user', storedValue);

    await enqueueEntries('A');

    const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(storedPairs).toContainEqual([expect.stringContaining(':unreadable:'), storedValue]);
  },
);
