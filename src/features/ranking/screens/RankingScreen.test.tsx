import { screen, within } from '@testing-library/react-native';

import { setSeoulTime } from '@tests/careFixtures';
import { fakeApi } from '@tests/fakeApi';
import { renderScreen } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import type { Ranking } from '../queries';
import { RankingScreen } from './RankingScreen';

const event = { startsAt: '2027-01-10T00:00:00+09:00', endsAt: '2027-01-20T00:00:00+09:00' };
const leaders = [9, 7, 5, 3].map((points, index) => ({
  rank: index + 1,
  points,
  nickname: `Leader ${index + 1}`,
}));

async function renderRanking(overrides: Partial<Ranking> = {}): Promise<void> {
  fakeApi.on('get', '/ranking', ({ query }) => ({
    event,
    leaders: query.board === 'invites' ? [{ rank: 1, points: 1, nickname: 'Inviter' }] : leaders,
    ownStanding: null,
    dailyLimit: 20,
    ...overrides,
  }));
  await renderScreen(RankingScreen);
}

beforeEach(() => setSeoulTime('12:00'));
afterEach(() => jest.useRealTimers());

test('lists the podium and the ranks below it in order', async () => {
  await renderRanking();

  const rows = await screen.findAllByLabelText(/^Rank \d/);

  expect(rows.map((row) => row.props['aria-label'])).toEqual(
    leaders.map(
      ({ rank, nickname, points }) => `Rank ${rank} · ${nickname} · ${points} footprints`,
    ),
  );
});

test('switches to the inviters', async () => {
  await renderRanking();

  await pressControl('Inviters', 'tab');

  expect(await screen.findByLabelText('Rank 1 · Inviter · 1 invite')).toBeOnTheScreen();
});

test('shows my rank from outside the top 50', async () => {
  await renderRanking({ ownStanding: { rank: 1234, points: 1 } });

  expect(within(await screen.findByTestId('own-standing')).getByText('1,234')).toBeOnTheScreen();
});

test('the countdown follows the clock', async () => {
  await renderRanking();
  await screen.findByLabelText('6 d 12 h 0 min left');

  jest.setSystemTime(new Date('2027-01-13T12:01:00+09:00'));

  expect(await screen.findByLabelText('6 d 11 h 59 min left')).toBeOnTheScreen();
});

test('the results become final when the countdown ends', async () => {
  await renderRanking();
  await screen.findByRole('timer');

  jest.setSystemTime(new Date(event.endsAt));

  expect(await screen.findByText('Final results')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('an upcoming event counts down to its start', async () => {
  setSeoulTime('00:00', '2027-01-09');

  await renderRanking({ leaders: [] });

  expect(await screen.findByLabelText('1 d 0 h 0 min left')).toBeOnTheScreen();
});

test('offers the referral code when there is no event', async () => {
  await renderRanking({ event: null, leaders: [] });

  expect(await screen.findByText('No event right now')).toBeOnTheScreen();
  expect(screen.getByText('K0K0M4MA')).toBeOnTheScreen();
});

test('says so when the ranking fails to load', async () => {
  fakeApi.fail('get', '/ranking');

  await renderScreen(RankingScreen);

  expect(await screen.findByText("Couldn't load the ranking")).toBeOnTheScreen();
});
