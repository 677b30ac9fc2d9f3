import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, onlineManager, QueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AppState, type AppStateStatus } from 'react-native';

import { dogsQueryOptions } from '@/features/dogs/queries';
import { persistOptions } from '@/services/api/persistOptions';
import {
  buildDog,
  buildEntry,
  setSeoulTime,
  stubDogs,
  stubLog,
  stubMedications,
} from '@tests/careFixtures';
import { createValidationResponse, fakeApi } from '@tests/fakeApi';
import { PICKED_PHOTO_URI } from '@tests/fakePhotos';
import { renderScreen } from '@tests/renderScreen';
import { installBackButton } from '@tests/androidBack';

import { getLogQueryOptions } from '../queries';
import { LogScreen } from './LogScreen';

jest.mock('expo-haptics');

const RUBY = buildDog({ id: 'ruby', name: 'Ruby' });

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function expectCount(type: string, count: number): Promise<void> {
  return waitFor(() => expect(screen.getByTestId(`${type}-count`)).toHaveTextContent(`${count}`));
}

async function openYesterday(): Promise<void> {
  await pressButton('See a past day');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2027-01-12T09:00+09:00'));
  await screen.findByText('Tue, Jan 12');
}

/** Returns the function that reports a state to the subscribed listeners. */
function installAppState(): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => listeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  setSeoulTime('12:00');
  stubDogs([buildDog()]);
  stubMedications([]);
  stubLog();
});
afterEach(() => jest.useRealTimers());

test('offers to add a dog or join a team when there is none', async () => {
  stubDogs([]);
  const { navigate } = await renderScreen(LogScreen);

  await pressButton('Enter a code');

  expect(navigate).toHaveBeenCalledWith('JoinCareTeam', {});
});

test("shows a teammate's entry with their nickname and the time since", async () => {
  stubLog([buildEntry({ authorId: 'teammate', authorNickname: 'Mina' })]);
  await renderScreen(LogScreen);

  expect(within(await screen.findByTestId('log-entry')).getByText('Mina')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log Pee for Koko' })).toHaveTextContent(/1 hour ago/);
});

test('a tap counts, with haptic feedback, before the server answers', async () => {
  let respond = (): void => {};
  fakeApi.on(
    'post',
    '/log',
    () => new Promise((resolve) => (respond = () => resolve(buildEntry()))),
  );
  await renderScreen(LogScreen);

  await pressButton('Log Meal for Koko');

  await expectCount('meal', 1);
  expect(impactAsync).toHaveBeenCalled();
  await act(async () => respond());
});

test('undo removes the entry from the screen and the server', async () => {
  const storedEntries = stubLog();
  await renderScreen(LogScreen);
  await pressButton('Log Poop for Koko');
  await waitFor(() => expect(storedEntries.size).toBe(1));

  await pressButton('Undo');

  await expectCount('poop', 0);
  await waitFor(() => expect(storedEntries.size).toBe(0));
});

test('an offline entry says that it is waiting', async () => {
  await renderScreen(LogScreen);
  await screen.findByText('Nothing logged yet today');
  act(() => onlineManager.setOnline(false));

  await pressButton('Log Pee for Koko');

  expect(await screen.findByText('Saves when online')).toBeOnTheScreen();
});

test('a rejected entry does not count, and can be retried', async () => {
  fakeApi.on('post', '/log', () => createValidationResponse('at', 'time_in_future'));
  await renderScreen(LogScreen);
  await pressButton('Log Pee for Koko');
  await pressButton('Review');
  expect(screen.getByText(/Check your phone's clock/)).toBeOnTheScreen();
  await expectCount('pee', 0);

  const storedEntries = stubLog();
  await pressButton('Try again');

  await waitFor(() => expect(storedEntries.size).toBe(1));
});

test('with several dogs, one tap logs for the chosen dog', async () => {
  stubDogs([buildDog(), RUBY]);
  await renderScreen(LogScreen);

  await pressButton('Log Pee for Ruby');

  await waitFor(() => expect(fakeApi.getRequests('post', '/log')[0]?.body.dogId).toBe('ruby'));
});

test('the switcher narrows the log to one dog', async () => {
  stubDogs([buildDog(), RUBY]);
  stubLog([buildEntry(), buildEntry({ id: 'second', dogId: 'ruby' })]);
  await renderScreen(LogScreen);
  await expectCount('pee', 2);

  await pressButton("Koko·Ruby's log");
  fireEvent.press(screen.getByRole('radio', { name: 'Ruby' }));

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

  await pressButton('Log Meal for Koko');

  expect(navigate).toHaveBeenCalledWith('LogEntryEditor', {
    draft: { type: 'meal', day: '2027-01-12', dogIds: ['koko'] },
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
  setSeoulTime('15:00');
  globalThis.fetch = () => new Promise(() => {});

  await renderScreen(LogScreen);

  expect(await screen.findByText('Itchy ear')).toBeOnTheScreen();
});

test('a picked photo opens the editor', async () => {
  const { navigate } = await renderScreen(LogScreen);

  await pressButton('Add a photo');
  await pressButton('Choose from library');

  await waitFor(() => expect(navigate.mock.lastCall?.[1].draft.photoUri).toBe(PICKED_PHOTO_URI));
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

  await pressButton('Log Pee for Koko');

  await expectCount('pee', 1);
});
