import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { showErrorToast, useConfirmDialog } from '@/components/modal';
import { useQueueActions } from '@/features/careQueue/useCareQueue';
import { useProfile } from '@/providers/ProfileProvider';
import { formatTime, getSeoulDay } from '@/utils/seoulTime';

import { describeDose } from '../medicationFormat';
import type { Dose } from '../queries';
import type { MedicationSlot } from '../slots';

const GUARD_DURATION_MS = 15_000;

type DoseOptions = {
  /** Records the dose at the scheduled time. */
  isBackdated: boolean;
  /** See `findRecentDose`. */
  recentDose: Dose | undefined;
};

type DoseActions = {
  /** Asks first if the slot has a dose, or if there is a `recentDose`. */
  giveDose: () => Promise<void>;
  undoDose: (dose: Dose) => Promise<void>;
};

export function useDoseActions(
  slot: MedicationSlot,
  { isBackdated, recentDose }: DoseOptions,
): DoseActions {
  const { t } = useTranslation();
  const profile = useProfile();
  const requestConfirmation = useConfirmDialog();
  const { enqueue } = useQueueActions();
  const { medication, scheduledAt } = slot;
  const [firstDose] = slot.doses;

  function confirmDoseAfter(earlierDose: Dose): Promise<boolean> {
    const description = describeDose(earlierDose, getSeoulDay(new Date()));
    return requestConfirmation({
      title: firstDose
        ? t('medications.duplicate.title')
        : t('medications.duplicate.earlyTitle', { time: formatTime(scheduledAt) }),
      message: `${description}\n${t('medications.duplicate.message')}`,
      confirmLabel: t('medications.duplicate.confirm'),
      isDestructive: true,
    });
  }

  async function giveDose(): Promise<void> {
    const earlierDose = firstDose ?? recentDose;
    if (earlierDose && !(await confirmDoseAfter(earlierDose))) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    const isGuarded = !firstDose && onlineManager.isOnline();
    await enqueue({
      kind: 'giveDose',
      medicationName: medication.name,
      guardedUntil: isGuarded ? Date.now() + GUARD_DURATION_MS : undefined,
      dose: {
        id: randomUUID(),
        medicationId: medication.id,
        scheduledAt,
        at: isBackdated ? scheduledAt : new Date().toISOString(),
        givenBy: profile.id,
        giverNickname: profile.nickname,
      },
    }).catch(showErrorToast);
  }

  function undoDose(dose: Dose): Promise<void> {
    return enqueue({ kind: 'deleteDose', dose, medicationName: medication.name }).catch(
      showErrorToast,
    );
  }

  return { giveDose, undoDose };
}
