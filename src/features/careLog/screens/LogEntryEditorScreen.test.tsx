import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { getQueueItems } from '@/features/careQueue/sessionQueue';
import { buildDog, buildEntry, setSeoulTime, stubDogs, stubLog } from '@tests/careFixtures';
import { createFakePhotos, PICKED_PHOTO_URI } from '@tests/fakePhotos';
import { renderScreen } from '@tests/renderScreen';
import { enterText, pressControl } from '@tests/userActions';

import { LogEntryEditorScreen } from './LogEntryEditorScreen';

function renderDraft(draft: object, photos = createFakePhotos()): ReturnType<typeof renderScreen> {
  const params = { draft: { type: 'walk', dogIds: ['koko'], ...draft } };
  return renderScreen(LogEntryEditorScreen, { params, services: { photos } });
}

async function pickTime(isoTime: string): Promise<void> {
  await pressControl('Time');
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', new Date(isoTime));
}

beforeEach(() => {
  setSeoulTime('12:00');
  stubDogs([buildDog(), buildDog({ id: 'ruby', name: 'Ruby' })]);
});
afterEach(() => jest.useRealTimers());

test('saves a backdated walk for each chosen dog', async () => {
  const storedEntries = stubLog();
  await renderDraft({ pastDay: '2027-01-12' });

  await pressControl('Ruby', 'checkbox');
  await pickTime('2027-01-12T18:30+09:00');
  await pressControl('Save');

  await waitFor(() =>
    expect([...storedEntries.values()]).toMatchObject([
      { dogId: 'koko', type: 'walk', at: '2027-01-12T09:30:00.000Z' },
      { dogId: 'ruby', type: 'walk', at: '2027-01-12T09:30:00.000Z' },
    ]),
  );
});

test('names the day of an entry that is saved after midnight', async () => {
  stubLog();
  setSeoulTime('23:58');
  await renderDraft({});
  setSeoulTime('00:02', '2027-01-14');

  await pressControl('Save');

  expect(await screen.findByText('Saved to the log for Wed, Jan 13')).toBeOnTheScreen();
});

test('refuses a time in the future', async () => {
  await renderDraft({});

  await pickTime('2027-01-13T15:00+09:00');
  await pressControl('Save');

  expect(await screen.findByText("That time hasn't come yet")).toBeOnTheScreen();
});

test('refuses an empty note', async () => {
  const { isClosed } = await renderDraft({ type: 'note' });

  await pressControl('Save');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  expect(isClosed()).toBe(false);
});

test('queues a durable copy of a photo offline', async () => {
  const { isClosed } = await renderDraft({ type: 'photo', photoUri: PICKED_PHOTO_URI });
  act(() => onlineManager.setOnline(false));

  await pressControl('Save');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(getQueueItems()).toMatchObject([
    { operation: { entry: { photoUrl: 'file:///documents/dog.jpg' } } },
  ]);
});

test('asks before leaving typed text', async () => {
  const { isClosed } = await renderDraft({ type: 'note' });
  await enterText('Details', 'Itchy ear');

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(isClosed()).toBe(false);
});

test('edits an entry', async () => {
  const entry = buildEntry({ type: 'meal' });
  const storedEntries = stubLog([entry]);
  await renderScreen(LogEntryEditorScreen, { params: { entry } });

  await enterText('Details', ' 60 g ');
  await pressControl('Save');

  await waitFor(() => expect(storedEntries.get(entry.id)?.value).toBe('60 g'));
});

test('deletes an entry after confirmation', async () => {
  const entry = buildEntry();
  const storedEntries = stubLog([entry]);
  await renderScreen(LogEntryEditorScreen, { params: { entry } });

  await pressControl('Delete entry');
  await pressControl('Delete');

  await waitFor(() => expect(storedEntries.size).toBe(0));
});

test('deleting an edited entry closes without asking about the edit', async () => {
  const entry = buildEntry();
  stubLog([entry]);
  const { isClosed } = await renderScreen(LogEntryEditorScreen, { params: { entry } });
  await enterText('Details', 'Dark');

  await pressControl('Delete entry');
  await pressControl('Delete');

  await waitFor(() => expect(isClosed()).toBe(true));
});

test('asks before leaving an unsaved photo', async () => {
  await renderDraft({ type: 'photo', photoUri: PICKED_PHOTO_URI });

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('two quick taps on Save add one entry', async () => {
  const { isClosed } = await renderDraft({});
  act(() => onlineManager.setOnline(false));

  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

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
  await pressControl('Save');
  await screen.findByText(/Something went wrong/);

  await pressControl('Save');

  await waitFor(() => expect(isClosed()).toBe(true));
  expect(getQueueItems()).toMatchObject([
    { operation: { entry: { dogId: 'koko' } } },
    { operation: { entry: { dogId: 'ruby' } } },
  ]);
});
