import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '@/components/modal';
import { useQueueActions } from '@/features/careQueue/useCareQueue';
import { useProfile } from '@/providers/ProfileProvider';
import { getSeoulDay } from '@/utils/seoulTime';

import { describeDose } from '../medicationFormat';
import type { Dose } from '../queries';
import type { MedicationSlot } from '../slots';

const GUARD_DURATION_MS = 15_000;

type DoseActions = {
  /** Asks first if the slot has a dose. `isBackdated` records it at the scheduled time. */
  giveDose: (slot: MedicationSlot, isBackdated: boolean) => Promise<void>;
  undoDose: (slot: MedicationSlot, dose: Dose) => Promise<void>;
};

export function useDoseActions(): DoseActions {
  const { t } = useTranslation();
  const profile = useProfile();
  const requestConfirmation = useConfirmDialog();
  const { enqueue } = useQueueActions();

  function confirmSecondDose(firstDose: Dose): Promise<boolean> {
    return requestConfirmation({
      title: t('medications.duplicate.title'),
      message: `${describeDose(firstDose, getSeoulDay(new Date()))}\n${t('medications.duplicate.message')}`,
      confirmLabel: t('medications.duplicate.confirm'),
      isDestructive: true,
    });
  }

  async function giveDose(slot: MedicationSlot, isBackdated: boolean): Promise<void> {
    const [firstDose] = slot.doses;
    if (firstDose && !(await confirmSecondDose(firstDose))) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    const isGuarded = !firstDose && onlineManager.isOnline();
    await enqueue({
      kind: 'giveDose',
      medicationName: slot.medication.name,
      guardedUntil: isGuarded ? Date.now() + GUARD_DURATION_MS : undefined,
      dose: {
        id: randomUUID(),
        medicationId: slot.medication.id,
        scheduledAt: slot.scheduledAt,
        at: isBackdated ? slot.scheduledAt : new Date().toISOString(),
        givenBy: profile.id,
        giverNickname: profile.nickname,
      },
    });
  }

  async function undoDose(slot: MedicationSlot, dose: Dose): Promise<void> {
    await enqueue({ kind: 'deleteDose', dose, medicationName: slot.medication.name });
  }

  return { giveDose, undoDose };
}
