import type { Dog } from '@/features/dogs/queries';
import { i18n } from '@/locales/i18n';
import type { Schemas } from '@/services/api/client';
import { joinMetadata } from '@/utils/joinMetadata';

import { formatAdmittedSizes, sizeConditions } from './conditions';
import type { PlaceSummary } from './types';

export type AdmissionSummary = {
  status: Schemas['AdmissionStatus'];
  title: string;
  /** The size rule behind the answer. It can be empty. */
  reason: string;
  /** The answer depends on a weight that the dog's profile lacks. */
  needsWeight?: boolean;
};

/** Looks the dog up in the server's table, which a cached place also carries. */
function findAdmission(place: PlaceSummary, dog: Dog): Schemas['SizeAdmission'] {
  const admission = place.admission[dog.size];
  if (!admission.maxWeightKg || dog.weightKg === null) return admission;
  return {
    ...admission,
    status: dog.weightKg <= admission.maxWeightKg ? 'allowed' : 'not_allowed',
  };
}

export function summarizeAdmission(place: PlaceSummary, dog: Dog | undefined): AdmissionSummary {
  const admittedSizes = formatAdmittedSizes(place);
  const reason = admittedSizes || i18n.t('places.conditions.sizeUnknown');
  if (place.status === 'closed') {
    return { status: 'not_allowed', title: i18n.t('places.admission.closed'), reason: '' };
  }
  if (place.status !== 'active') {
    return { status: 'unknown', title: i18n.t('places.admission.unconfirmed'), reason };
  }
  if (sizeConditions.every((condition) => place[condition] === false)) {
    const title = i18n.t('places.admission.noDogs');
    return { status: 'not_allowed', title, reason: i18n.t('places.admission.noDogsReason') };
  }
  const sizeUnknownSummary: AdmissionSummary = {
    status: 'unknown',
    title: i18n.t('places.admission.sizeUnknown'),
    reason: admittedSizes,
  };
  if (!dog) {
    if (Object.values(place.admission).every(({ status }) => status === 'allowed')) {
      return { status: 'allowed', title: i18n.t('places.admission.admitsDogs'), reason };
    }
    if (!admittedSizes) return sizeUnknownSummary;
    return { status: 'unknown', title: i18n.t('places.admission.dependsOnSize'), reason };
  }

  const { name, weightKg } = dog;
  const { status, reason: cause } = findAdmission(place, dog);
  if (status === 'allowed') {
    return { status, title: i18n.t('places.admission.allowed', { name }), reason };
  }
  if (status === 'not_allowed') {
    const size = i18n.t(`common.dogSizes.${dog.size}`);
    const refusal =
      cause === 'weight_limit'
        ? i18n.t(weightKg ? 'places.admission.overWeight' : 'places.admission.overSize', {
            weightKg,
            size,
          })
        : i18n.t('places.admission.sizeRefused', { size });
    const title = i18n.t('places.admission.notAllowed', { name });
    return { status, title, reason: joinMetadata(refusal, admittedSizes) };
  }
  if (cause === 'weight_limit') {
    const title = i18n.t('places.admission.needsWeight', { name });
    return { status, title, reason, needsWeight: true };
  }
  return sizeUnknownSummary;
}
