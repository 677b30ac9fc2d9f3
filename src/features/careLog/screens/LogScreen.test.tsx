import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, onlineManager, QueryClient } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { getQueueItems } from '@/features/careQueue/sessionQueue';
import { dogsQueryOptions } from '@/features/dogs/queries';
import { persistOptions } from '@/services/api/persistOptions';
import { parseSeoulDay } from '@/utils/seoulTime';
import { installBackButton } from '@tests/androidBack';
import { installAppState } from '@tests/appState';
import { buildDog, buildEntry, stubDogs, stubLog, stubMedications } from '@tests/careFixtures';
import { createValidationResponse, fakeApi } from '@tests/fakeApi';
import { PICKED_PHOTO_URI } from '@tests/fakePhotos';
import { buildForecast } from '@tests/forecast';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { getLogQueryOptions } from '../queries';
import { LogScreen } from './LogScreen';

jest.mock('expo-haptics');

const RUBY = buildDog({ id: 'ruby', name: 'Ruby' });

function expectCount(type: string, count: number): Promise<void> {
  return waitFor(() => expect(screen.getByTestId(`${type}-count`)).toHaveTextContent(`${count}`));
}

async function openYesterday(): Promise<void> {
  await pressControl('See a past day');
  await fireEventAsync(
    screen.getByTestId('date-time-picker'),
    'confirm',
    new Date('2027-01-12T09:00+09:00'),
  );
  await screen.findByText('Tue, Jan 12');
}

function setTime(time: string, day = '2027-01-13'): void {
  jest.setSystemTime(parseSeoulDay(day, time));
}

beforeEach(() => {
  // With fake timers, the list's deferred rendering runs only inside `waitFor`.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  setTime('12:00');
  stubDogs([buildDog()]);
  stubMedications([]);
  stubLog();
  fakeApi.on('get', '/forecast', buildForecast());
});
afterEach(() => jest.useRealTimers());

test('offers to add a dog or join a team when there is none', async () => {
  stubDogs([]);
  const { navigate } = await renderScreen(LogScreen);

  await pressControl('Enter a code');

  expect(navigate).toHaveBeenCalledWith('JoinCareTeam', {});
});

test("shows a teammate's entry with their nickname and the time since", async () => {
  stubLog([buildEntry({ authorId: 'teammate', authorNickname: 'Mina' })]);
  await renderScreen(LogScreen);

  expect(within(await screen.findByTestId('log-entry')).getByText('Mina')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log Pee for Koko' })).toHaveTextContent(/1 hour ago/);
});

test("only the user's own entry opens the editor", async () => {
  stubLog([buildEntry({ type: 'meal' }), buildEntry({ id: 'second', authorId: 'teammate' })]);
  await renderScreen(LogScreen);

  expect(await screen.findByRole('button', { name: 'Koko · Meal' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Koko · Pee' })).toBeNull();
});

test('a tap counts, with haptic feedback, before the server answers', async () => {
  let respond = (): void => {};
  fakeApi.on(
    'post',
    '/log',
    () => new Promise((resolve) => (respond = () => resolve(buildEntry()))),
  );
  await renderScreen(LogScreen);

  await pressControl('Log Meal for Koko');

  await expectCount('meal', 1);
  expect(impactAsync).toHaveBeenCalled();
  await act(async () => respond());
});

test('undo removes the entry from the screen and the server', async () => {
  const storedEntries = stubLog();
  await renderScreen(LogScreen);
  await pressControl('Log Poop for Koko');
  await waitFor(() => expect(storedEntries.size).toBe(1));

  await pressControl('Undo');

  await expectCount('poop', 0);
  await waitFor(() => expect(storedEntries.size).toBe(0));
});

test('an offline entry says that it is waiting', async () => {
  await renderScreen(LogScreen);
  await screen.findByText('Nothing logged yet today');
  act(() => onlineManager.setOnline(false));

  await pressControl('Log Pee for Koko');

  expect(await screen.findByText('Saves when online')).toBeOnTheScreen();
});

test('a rejected entry can be retried', async () => {
  fakeApi.on('post', '/log', () => createValidationResponse('at', 'time_in_future'));
  await renderScreen(LogScreen);
  await pressControl('Log Pee for Koko');
  await pressControl('Review');
  expect(screen.getByText(/Check your phone's clock/)).toBeOnTheScreen();

  const storedEntries = stubLog();
  await pressControl('Try again');

  await waitFor(() => expect(storedEntries.size).toBe(1));
});

describe('with several dogs', () => {
  async function openPeeSheet(): Promise<void> {
    stubDogs([buildDog(), RUBY]);
    await renderScreen(LogScreen);
    await waitFor(() => expect(screen.getByTestId('pee-count')).toHaveTextContent(/\d/));
    await pressControl('Log Pee for Koko·Ruby');
  }

  test("a counter lists each dog's count and the time since", async () => {
    stubLog([buildEntry({ dogId: 'ruby' })]);

    await openPeeSheet();

    expect(screen.getByRole('button', { name: 'Ruby' })).toHaveTextContent(
      /Once · latest 1 hour ago/,
    );
    expect(screen.getByRole('button', { name: 'Koko' })).toHaveTextContent(/0 times/);
  });

  test.each([
    ['Ruby', ['ruby']],
    ['All dogs', ['koko', 'ruby']],
  ])('the row %s logs for %j', async (rowName, expectedDogIds) => {
    const storedEntries = stubLog();
    await openPeeSheet();

    await pressControl(rowName);

    await waitFor(() =>
      expect([...storedEntries.values()].map(({ dogId }) => dogId)).toEqual(expectedDogIds),
    );
  });

  test("undo removes every dog's entry", async () => {
    await openPeeSheet();
    await pressControl('All dogs');
    await expectCount('pee', 2);

    await pressControl('Undo');

    await expectCount('pee', 0);
  });

  test("Android's back button closes the sheet without logging", async () => {
    const pressBackButton = installBackButton();
    await openPeeSheet();

    pressBackButton();

    await waitFor(() => expect(screen.queryByText('Pee: which dog?')).toBeNull());
    expect(getQueueItems()).toEqual([]);
  });
});

describe('returning from the background after midnight', () => {
  async function returnNextMorning({ isOnline }: { isOnline: boolean }): Promise<void> {
    const setAppState = installAppState();
    setTime('23:00');
    stubLog([buildEntry({ type: 'meal', at: '2027-01-13T22:00:00+09:00' })]);
    await renderScreen(LogScreen);
    await expectCount('meal', 1);
    await act(async () => setAppState('background'));

    setTime('07:00', '2027-01-14');
    await act(async () => {
      onlineManager.setOnline(isOnline);
      setAppState('active');
    });
  }

  test('the counters start from zero', async () => {
    await returnNextMorning({ isOnline: true });

    await expectCount('meal', 0);
  });

  test("offline, a counter keeps the time since last night's entry, without its count", async () => {
    await returnNextMorning({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Log Meal for Koko' })).toHaveTextContent(
      /–9 hours ago/,
    );
  });

  test('offline, a tap counts for the new day only', async () => {
    await returnNextMorning({ isOnline: false });

    await pressControl('Log Meal for Koko');

    await expectCount('meal', 1);
  });
});

test('a rejected entry is discarded after confirmation', async () => {
  fakeApi.on('post', '/log', () => createValidationResponse('at', 'time_in_future'));
  await renderScreen(LogScreen);
  await pressControl('Log Pee for Koko');
  await pressControl('Review');

  await pressControl('Discard');
  expect(getQueueItems()).toHaveLength(1);
  await pressControl('Discard');

  await waitFor(() => expect(getQueueItems()).toEqual([]));
});

test('a day with 1,000 entries mounts only the first rows', async () => {
  stubLog(Array.from({ length: 1000 }, (_, index) => buildEntry({ id: `entry-${index}` })));
  await renderScreen(LogScreen);

  await expectCount('pee', 1000);

  expect(screen.getAllByTestId('log-entry').length).toBeLessThan(100);
});

test('the switcher narrows the log to one dog', async () => {
  stubDogs([buildDog(), RUBY]);
  stubLog([buildEntry(), buildEntry({ id: 'second', dogId: 'ruby' })]);
  await renderScreen(LogScreen);
  await expectCount('pee', 2);

  await pressControl("Koko·Ruby's log");
  await pressControl('Ruby', 'radio');

  expect(await screen.findByText("Ruby's log")).toBeOnTheScreen();
  await expectCount('pee', 1);
});

test('a past day shows its own entries', async () => {
  stubLog([buildEntry({ type: 'note', value: 'Itchy ear', at: '2027-01-12T23:50:00+09:00' })]);
  await renderScreen(LogScreen);

  await openYesterday();

  expect(await screen.findByText('Itchy ear')).toBeOnTheScreen();
});

test('a counter on a past day opens the editor for that day', async () => {
  const { navigate } = await renderScreen(LogScreen);
  await openYesterday();

  await pressControl('Log Meal for Koko');

  expect(navigate).toHaveBeenCalledWith('LogEntryEditor', {
    draft: { type: 'meal', pastDay: '2027-01-12', dogIds: ['koko'] },
  });
});

test("Android's back button returns from a past day to today", async () => {
  const pressBackButton = installBackButton();
  await renderScreen(LogScreen);
  await openYesterday();

  pressBackButton();

  expect(await screen.findByText("Today's Log")).toBeOnTheScreen();
});

test('leaving the app returns from a past day to today', async () => {
  const setAppState = installAppState();
  await renderScreen(LogScreen);
  await openYesterday();

  act(() => setAppState('background'));
  act(() => setAppState('active'));

  expect(await screen.findByText("Today's Log")).toBeOnTheScreen();
});

test('a warm start draws the cached log before any response', async () => {
  const previousClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await previousClient.fetchQuery(dogsQueryOptions);
  stubLog([buildEntry({ type: 'note', value: 'Itchy ear' })]);
  await previousClient.fetchQuery(getLogQueryOptions('2027-01-13'));
  const cache = {
    buster: persistOptions.buster ?? '',
    timestamp: Date.now(),
    clientState: dehydrate(previousClient),
  };
  await AsyncStorage.setItem('queryCache', JSON.stringify(cache));
  setTime('15:00');
  globalThis.fetch = () => new Promise(() => {});

  await renderScreen(LogScreen);

  expect(await screen.findByText('Itchy ear')).toBeOnTheScreen();
});

test('a picked photo opens the editor', async () => {
  const { navigate } = await renderScreen(LogScreen);

  await pressControl('Add a photo');
  await pressControl('Choose from library');

  await waitFor(() => expect(navigate.mock.lastCall?.[1].draft.photoUri).toBe(PICKED_PHOTO_URI));
});

test("today's photo opens the editor without a day, since the camera may return after midnight", async () => {
  const { navigate } = await renderScreen(LogScreen);

  await pressControl('Add a photo');
  await pressControl('Choose from library');

  await waitFor(() => expect(navigate).toHaveBeenCalled());
  expect(navigate.mock.lastCall?.[1].draft.pastDay).toBeUndefined();
});

test('shows no zero while the count is unknown', async () => {
  fakeApi.fail('get', '/log');
  await renderScreen(LogScreen);

  await screen.findByText("Couldn't load the log");

  expect(screen.getByTestId('meal-count')).toHaveTextContent('–');
});

test('a failed load offers a retry, and the counters still work', async () => {
  fakeApi.fail('get', '/log');
  await renderScreen(LogScreen);
  await screen.findByText("Couldn't load the log");
  act(() => onlineManager.setOnline(false));

  await pressControl('Log Pee for Koko');

  await expectCount('pee', 1);
});
