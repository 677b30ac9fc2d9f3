import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common';
import type { Tone } from '@/constants';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { summarizeAdmission, type AdmissionSummary } from './admission';
import { getCurrentStatus } from './businessStatus';
import type { PlaceSummary } from './types';

const statusStyles = {
  allowed: { tone: 'success', icon: 'checkmark-circle' },
  not_allowed: { tone: 'danger', icon: 'close-circle' },
  unknown: { tone: 'cream', icon: 'help-circle' },
} as const;

type Admission = AdmissionSummary & { tone: Tone; icon: IconName };

/** Whether the selected dog can go in right now, with the answer's tone and icon. */
export function useAdmission(place: PlaceSummary): Admission {
  const { t } = useTranslation();
  const { selectedDog } = useDogSelection();
  const { status: businessStatus } = getCurrentStatus(place, useCurrentTime());
  const summary = summarizeAdmission(place, selectedDog);
  const admission = { ...summary, ...statusStyles[summary.status] };
  const isOutsideHours = businessStatus !== 'open' && businessStatus !== 'unknown';
  if (!selectedDog || summary.status !== 'allowed' || !isOutsideHours) return admission;
  const title = t('places.admission.allowedWhenOpen', { name: selectedDog.name });
  return { ...admission, title, icon: 'time' };
}
