import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { getQueueItems } from '@/features/careQueue/sessionQueue';
import { queryClient } from '@/services/api/queryClient';
import {
  buildDog,
  buildDose,
  buildMedication,
  buildSlot,
  setSeoulTime,
  stubMedications,
} from '@tests/careFixtures';
import { createErrorResponse, fakeApi } from '@tests/fakeApi';
import { buildProfile } from '@tests/profile';
import { renderComponent } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { getMedicationsQueryOptions, type Dose } from '../queries';
import { DoseConflicts } from './DoseConflicts';
import { DoseSchedule } from './DoseSchedule';

jest.mock('expo-haptics');

const GIVE_BUTTON = 'Give Supplement · Koko, 08:00';

function stubDoses(doses: Dose[]): void {
  stubMedications([buildMedication({ slots: [buildSlot({ doses })] })]);
}

function renderSchedule(day = '2027-01-13'): Promise<unknown> {
  return renderComponent(
    <>
      <DoseConflicts />
      <DoseSchedule dogs={[buildDog()]} day={day} isToday />
    </>,
  );
}

function listSentDoses(): object[] {
  return fakeApi.getRequests('post', '/doses').map(({ body }) => body);
}

/** A teammate's dose reaches the server just before the user's. */
async function giveSecondDose(): Promise<void> {
  fakeApi.on('post', '/doses', ({ body }) => {
    stubDoses([buildDose()]);
    return body.allowsDuplicate ? buildDose() : createErrorResponse(409, 'dose_already_given');
  });
  await renderSchedule();
  await pressControl(GIVE_BUTTON);
  await waitFor(() =>
    expect(screen.getByTestId('dose-conflict')).toHaveTextContent(/Mina at 08:05/),
  );
}

/** A teammate has given the 08:00 dose, and the 20:00 dose is open. */
function stubTwiceDailyMedication(): void {
  const slots = [
    buildSlot({ dueUntil: '2027-01-13T14:00:00+09:00', doses: [buildDose()] }),
    buildSlot({ scheduledAt: '2027-01-13T20:00:00+09:00', dueUntil: '2027-01-14T02:00:00+09:00' }),
  ];
  stubMedications([buildMedication({ slots })]);
}

beforeEach(() => {
  setSeoulTime('08:10');
  stubDoses([]);
  fakeApi.on('post', '/doses', buildDose());
});
afterEach(() => jest.useRealTimers());

test('one tap gives a guarded dose', async () => {
  await renderSchedule();

  await pressControl(GIVE_BUTTON);

  await waitFor(() =>
    expect(listSentDoses()).toMatchObject([
      { scheduledAt: buildSlot().scheduledAt, allowsDuplicate: false },
    ]),
  );
});

test('an offline dose shows at once and is queued unguarded', async () => {
  await renderSchedule();
  await screen.findByRole('button', { name: GIVE_BUTTON });
  act(() => onlineManager.setOnline(false));

  await pressControl(GIVE_BUTTON);

  expect(await screen.findByText('Given by 코코엄마 at 08:10')).toBeOnTheScreen();
  expect(getQueueItems()).toMatchObject([{ operation: { guardedUntil: undefined } }]);
});

test('a second dose names the first and needs confirmation', async () => {
  stubDoses([buildDose()]);
  await renderSchedule();

  await pressControl(/given\. More options/);
  await pressControl('Record another dose');

  expect(await screen.findByText(/Given by Mina at 08:05\sRecord it only/)).toBeOnTheScreen();
  expect(listSentDoses()).toEqual([]);
  await pressControl('Record anyway');
  await waitFor(() => expect(listSentDoses()).toMatchObject([{ allowsDuplicate: true }]));
});

test("the evening dose needs confirmation just after the morning's", async () => {
  stubTwiceDailyMedication();
  await renderSchedule();

  await pressControl('Give Supplement · Koko, 20:00');

  expect(await screen.findByText("The 20:00 dose isn't due yet")).toBeOnTheScreen();
  expect(listSentDoses()).toEqual([]);
});

test('the evening dose takes one tap an hour early', async () => {
  setSeoulTime('19:00');
  stubTwiceDailyMedication();
  await renderSchedule();

  await pressControl('Give Supplement · Koko, 20:00');

  await waitFor(() => expect(listSentDoses()).toHaveLength(1));
});

test('a refused dose can be skipped', async () => {
  await giveSecondDose();

  await pressControl("I'll skip it");

  await waitFor(() => expect(getQueueItems()).toEqual([]));
  expect(listSentDoses()).toHaveLength(1);
});

test('a refused dose can be recorded anyway', async () => {
  await giveSecondDose();

  await pressControl('Record anyway');

  await waitFor(() => expect(listSentDoses()[1]).toMatchObject({ allowsDuplicate: true }));
});

test('a slot with two doses warns the team', async () => {
  stubDoses([buildDose(), buildDose({ id: 'second', giverNickname: 'Jun' })]);
  await renderSchedule();

  expect(await screen.findByText(/This dose was given 2 times/)).toBeOnTheScreen();
});

test('a dose added to a past day is recorded at its scheduled time', async () => {
  setSeoulTime('12:00', '2027-01-15');
  await renderComponent(<DoseSchedule dogs={[buildDog()]} day="2027-01-13" isToday={false} />);

  await pressControl(GIVE_BUTTON);

  await waitFor(() => expect(listSentDoses()).toMatchObject([{ at: buildSlot().scheduledAt }]));
});

test("a teammate's dose cannot be undone", async () => {
  stubDoses([buildDose()]);
  await renderSchedule();

  await pressControl(/given\. More options/);

  expect(screen.getByRole('button', { name: 'Record another dose' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo my dose' })).toBeNull();
});

test('the giver can undo a dose', async () => {
  stubDoses([buildDose({ givenBy: buildProfile().id })]);
  fakeApi.on('delete', '/doses/{dose_id}', () => {
    stubDoses([]);
    return null;
  });
  await renderSchedule();

  await pressControl(/given\. More options/);
  await pressControl('Undo my dose');

  expect(await screen.findByRole('button', { name: GIVE_BUTTON })).toBeOnTheScreen();
});

test("the 23:00 dose given at 00:20 leaves tonight's due", async () => {
  setSeoulTime('00:20', '2027-01-14');
  const slots = [
    buildSlot({ scheduledAt: '2027-01-13T23:00:00+09:00', dueUntil: '2027-01-14T11:00:00+09:00' }),
    buildSlot({ scheduledAt: '2027-01-14T23:00:00+09:00', dueUntil: '2027-01-15T11:00:00+09:00' }),
  ];
  stubMedications([buildMedication({ slots })]);
  fakeApi.disconnect('post', '/doses');
  await renderSchedule('2027-01-14');

  await pressControl('Give Supplement · Koko, Wed, Jan 13 23:00');

  expect(await screen.findByText('Given by 코코엄마 at 00:20')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Give Supplement · Koko, 23:00' })).toBeOnTheScreen();
});

test('a schedule cached over a week ago does not read as a day without doses', async () => {
  await queryClient.fetchQuery(getMedicationsQueryOptions());
  setSeoulTime('08:10', '2027-01-21');
  fakeApi.fail('get', '/medications');

  await renderSchedule('2027-01-21');

  expect(await screen.findByText("Couldn't load medications")).toBeOnTheScreen();
});

test("offline, a shared dog's open slot gives the time of the last fetch", async () => {
  await renderComponent(
    <DoseSchedule dogs={[buildDog({ memberCount: 2 })]} day="2027-01-13" isToday />,
  );
  await screen.findByRole('button', { name: GIVE_BUTTON });

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText(/^As of 08:10\. Ask your team/)).toBeOnTheScreen();
});
