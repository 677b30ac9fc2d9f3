import { z } from 'zod';

import { createPhotosSchema, getPhotoUrls } from '@/features/media/formPhotos';
import { MAX_FREE_TEXT_LENGTH } from '@/features/placeForm/placeFormValues';
import { i18n } from '@/locales/i18n';
import { createTextSchema } from '@/utils/textSchema';

export const claimFormSchema = z.object({
  // It has the name of the request's field, so that the server's 422 appears on it.
  documentUrl: createPhotosSchema().refine((photos) => photos.length > 0, {
    error: () => i18n.t('owner.claim.documentRequired'),
  }),
  note: createTextSchema(0, MAX_FREE_TEXT_LENGTH),
});

export type ClaimFormValues = z.infer<typeof claimFormSchema>;

export const emptyClaimForm: ClaimFormValues = { documentUrl: [], note: '' };

export function toClaimEvidence(values: ClaimFormValues): { documentUrl: string; note: string } {
  const [documentUrl = ''] = getPhotoUrls(values.documentUrl);
  return { documentUrl, note: values.note };
}
