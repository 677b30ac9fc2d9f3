import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setSeoulTime } from '@tests/careFixtures';
import { servePlace } from '@tests/contributions';
import { fakeApi } from '@tests/fakeApi';
import { renderComponent, renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { OneLinerSection } from './components/OneLinerSection';
import { OneLinerEditorScreen } from './screens/OneLinerEditorScreen';

const LIST_ROUTE = '/places/{place_id}/oneliners';
const SERVICE_DOG = '🐕‍🦺';
const oneLiner = {
  id: 'one-liner-1',
  text: 'Sit by the window',
  isAuthor: false,
  createdAt: '2027-01-01T00:00Z',
};

async function typeOneLiner(text: string): ReturnType<typeof renderScreen> {
  fakeApi.on('post', '/oneliners', oneLiner);
  const result = await renderScreen(OneLinerEditorScreen, { params: { placeId: servePlace().id } });
  await enterText('Your tip', text);
  return result;
}

beforeEach(() => setSeoulTime('12:00'));
afterEach(() => jest.useRealTimers());

test('accepts 59 syllables and an emoji sequence', async () => {
  const text = '가'.repeat(59) + SERVICE_DOG;
  const { isClosed } = await typeOneLiner(text);

  await pressControl('Post anonymously');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(fakeApi.getRequests('post', '/oneliners')[0]?.body.text).toBe(text);
});

test('refuses a 61st character', async () => {
  await typeOneLiner('가'.repeat(60) + SERVICE_DOG);

  await pressControl('Post anonymously');

  expect(await screen.findByText('Enter at most 60 characters')).toBeOnTheScreen();
});

test('keeps the text when offline', async () => {
  await typeOneLiner('Quiet mornings');
  act(() => onlineManager.setOnline(false));

  await pressControl('Post anonymously');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Your tip')).toHaveDisplayValue('Quiet mornings');
});

test("another user's one-liner can be reported but not deleted", async () => {
  fakeApi.on('get', LIST_ROUTE, { items: [oneLiner], nextCursor: null });
  await renderComponent(<OneLinerSection place={servePlace()} />);

  await pressControl('One-liner options');

  expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('shows the day of a one-liner and never its time', async () => {
  const items = [oneLiner, { ...oneLiner, id: 'one-liner-2', createdAt: new Date().toISOString() }];
  fakeApi.on('get', LIST_ROUTE, { items, nextCursor: null });

  await renderComponent(<OneLinerSection place={servePlace()} />);

  expect(await screen.findByText('Anonymous · today')).toBeOnTheScreen();
  expect(screen.getByText('Anonymous · Jan 1, 2027')).toBeOnTheScreen();
});

test('appends the next page', async () => {
  fakeApi.on('get', LIST_ROUTE, ({ query }) =>
    query.cursor
      ? { items: [{ ...oneLiner, id: 'one-liner-2', text: 'Older tip' }], nextCursor: null }
      : { items: [oneLiner], nextCursor: 'next' },
  );
  await renderComponent(<OneLinerSection place={servePlace()} />);

  await pressControl('Show more one-liners');

  expect(await screen.findByText('Older tip')).toBeOnTheScreen();
  expect(screen.getByText(oneLiner.text)).toBeOnTheScreen();
});
