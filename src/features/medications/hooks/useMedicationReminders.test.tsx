import { act, waitFor } from '@testing-library/react-native';

import { invalidateRoutes } from '@/services/api/queryClient';
import type { NotificationService } from '@/services/device/notifications';
import {
  buildDog,
  buildDose,
  buildMedication,
  buildSlot,
  setSeoulTime,
  stubDogs,
  stubMedications,
} from '@tests/careFixtures';
import { renderScreen } from '@tests/renderScreen';

import { useMedicationReminders } from './useMedicationReminders';

const PAST_SLOT = buildSlot({ scheduledAt: '2027-01-12T08:00:00+09:00' });

function ReminderEffects(): null {
  useMedicationReminders();
  return null;
}

async function renderWithOneReminder(): Promise<NotificationService> {
  const { notifications } = (await renderScreen(ReminderEffects)).services;
  await waitFor(() =>
    expect(notifications.replaceReminders).toHaveBeenLastCalledWith([expect.anything()]),
  );
  return notifications;
}

beforeEach(() => {
  setSeoulTime('07:00');
  stubDogs([buildDog()]);
  stubMedications([buildMedication({ slots: [PAST_SLOT, buildSlot()] })]);
});
afterEach(() => jest.useRealTimers());

test('schedules a reminder for each coming slot', async () => {
  const notifications = await renderWithOneReminder();

  expect(notifications.replaceReminders).toHaveBeenLastCalledWith([
    expect.objectContaining({
      title: "Time for Koko's medication",
      body: 'Supplement · 1 tablet',
      scheduledAt: new Date('2027-01-13T08:00:00+09:00'),
    }),
  ]);
});

test("cancels the reminder after a teammate's dose", async () => {
  const notifications = await renderWithOneReminder();

  stubMedications([buildMedication({ slots: [buildSlot({ doses: [buildDose()] })] })]);
  await act(() => invalidateRoutes('/medications'));

  await waitFor(() => expect(notifications.replaceReminders).toHaveBeenLastCalledWith([]));
});
