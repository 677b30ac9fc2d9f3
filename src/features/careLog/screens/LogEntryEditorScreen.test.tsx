import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getQueueItems } from '@/features/careQueue/sessionQueue';
import { buildDog, buildEntry, setSeoulTime, stubDogs, stubLog } from '@tests/careFixtures';
import { createFakePhotos, PICKED_PHOTO_URI } from '@tests/fakePhotos';
import { renderScreen } from '@tests/renderScreen';

import { LogEntryEditorScreen } from './LogEntryEditorScreen';

function renderDraft(draft: object, photos = createFakePhotos()): ReturnType<typeof renderScreen> {
  const params = { draft: { type: 'walk', day: '2027-01-13', dogIds: ['koko'], ...draft } };
  return renderScreen(LogEntryEditorScreen, { params, services: { photos } });
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function pickTime(isoTime: string): void {
  pressButton('Time');
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(isoTime));
}

beforeEach(() => {
  setSeoulTime('12:00');
  stubDogs([buildDog(), buildDog({ id: 'ruby', name: 'Ruby' })]);
});
afterEach(() => jest.useRealTimers());

test('saves a backdated walk for each chosen dog', async () => {
  const storedEntries = stubLog();
  await renderDraft({ day: '2027-01-12' });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Ruby' }));
  pickTime('2027-01-12T18:30+09:00');
  pressButton('Save');

  await waitFor(() =>
    expect([...storedEntries.values()]).toMatchObject([
      { dogId: 'koko', type: 'walk', at: '2027-01-12T09:30:00.000Z' },
      { dogId: 'ruby', type: 'walk', at: '2027-01-12T09:30:00.000Z' },
    ]),
  );
});

test('refuses a time in the future', async () => {
  await renderDraft({});

  pickTime('2027-01-13T15:00+09:00');
  pressButton('Save');

  expect(await screen.findByText("That time hasn't come yet")).toBeOnTheScreen();
});

test('refuses an empty note', async () => {
  const { isClosed } = await renderDraft({ type: 'note' });

  pressButton('Save');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  expect(isClosed()).toBe(false);
});

test('queues a durable copy of a photo offline', async () => {
  const { isClosed } = await renderDraft({ type: 'photo', photoUri: PICKED_PHOTO_URI });
  act(() => onlineManager.setOnline(false));

  pressButton('Save');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(getQueueItems()).toMatchObject([
    { operation: { entry: { photoUrl: 'file:///documents/dog.jpg' } } },
  ]);
});

test('asks before leaving typed text', async () => {
  const { isClosed } = await renderDraft({ type: 'note' });
  fireEvent.changeText(screen.getByLabelText('Details'), 'Itchy ear');

  pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(isClosed()).toBe(false);
});

test('edits an entry', async () => {
  const entry = buildEntry({ type: 'meal' });
  const storedEntries = stubLog([entry]);
  await renderScreen(LogEntryEditorScreen, { params: { entry } });

  fireEvent.changeText(screen.getByLabelText('Details'), ' 60 g ');
  pressButton('Save');

  await waitFor(() => expect(storedEntries.get(entry.id)?.value).toBe('60 g'));
});

test('deletes an entry after confirmation', async () => {
  const entry = buildEntry();
  const storedEntries = stubLog([entry]);
  await renderScreen(LogEntryEditorScreen, { params: { entry } });

  pressButton('Delete entry');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(storedEntries.size).toBe(0));
});

test('deleting an edited entry closes without asking about the edit', async () => {
  const entry = buildEntry();
  stubLog([entry]);
  const { isClosed } = await renderScreen(LogEntryEditorScreen, { params: { entry } });
  fireEvent.changeText(screen.getByLabelText('Details'), 'Dark');

  pressButton('Delete entry');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(isClosed()).toBe(true));
});

test('asks before leaving an unsaved photo', async () => {
  await renderDraft({ type: 'photo', photoUri: PICKED_PHOTO_URI });

  pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('two quick taps on Save add one entry', async () => {
  const { isClosed } = await renderDraft({});
  act(() => onlineManager.setOnline(false));

  pressButton('Save');
  pressButton('Save');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(getQueueItems()).toHaveLength(1);
});

test("a retry after the second dog's entry failed does not repeat the first", async () => {
  const photos = createFakePhotos();
  photos.persistPhoto
    .mockResolvedValueOnce('file:///documents/first.jpg')
    .mockRejectedValueOnce(new Error('Disk full'));
  const draft = { type: 'photo', photoUri: PICKED_PHOTO_URI, dogIds: ['koko', 'ruby'] };
  const { isClosed } = await renderDraft(draft, photos);
  act(() => onlineManager.setOnline(false));
  pressButton('Save');
  await screen.findByText(/Something went wrong/);

  pressButton('Save');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(getQueueItems()).toMatchObject([
    { operation: { entry: { dogId: 'koko' } } },
    { operation: { entry: { dogId: 'ruby' } } },
  ]);
});
