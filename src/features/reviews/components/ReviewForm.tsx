import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner, RatingStars, Text } from '@/components/common';
import { FormCard, FormChoiceField, FormTextField, useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { DOG_SIZES } from '@/features/dogs/dogFormSchema';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { FormPhotoField } from '@/features/media/components/FormPhotoField';
import { createPhotosSchema, getPhotoUrls, toFormPhotos } from '@/features/media/formPhotos';
import { PlaceLine } from '@/features/places/components/PlaceLine';
import { i18n } from '@/locales/i18n';
import { requiredChoice } from '@/utils/requiredChoice';
import { createTextSchema } from '@/utils/textSchema';

import { createReview, spaces, updateReview, type Review } from '../queries';

const MIN_TEXT_LENGTH = 10;
const MAX_TEXT_LENGTH = 1000;
const RATINGS = [1, 2, 3, 4, 5] as const;

const reviewSchema = z.object({
  rating: z.literal(RATINGS, { error: () => i18n.t('reviews.form.chooseRating') }),
  dogSize: z.enum(DOG_SIZES, requiredChoice),
  space: z.enum(spaces, requiredChoice),
  leashRequired: z.boolean(requiredChoice),
  text: createTextSchema(MIN_TEXT_LENGTH, MAX_TEXT_LENGTH),
  photos: createPhotosSchema(),
});

type RatingInputProps = {
  value: (typeof RATINGS)[number] | undefined;
  error?: string;
  onChange: (rating: number) => void;
};

function RatingInput({ value, error, onChange }: RatingInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.rating}>
      <RatingStars rating={value ?? 0} size={36} onChange={onChange} />
      <Text aria-live="polite" variant="label" color={error ? 'danger' : 'textSecondary'}>
        {error ?? (value ? t(`reviews.form.ratings.${value}`) : t('reviews.form.ratingPrompt'))}
      </Text>
    </View>
  );
}

/** Creates a review of the place, or edits `review`. */
export function ReviewForm({
  placeId,
  review,
}: {
  placeId: string;
  review?: Review;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedDog } = useDogSelection();
  const form = useForm<z.infer<typeof reviewSchema>>({
    resolver: zodResolver(reviewSchema),
    defaultValues: {
      rating: RATINGS.find((rating) => rating === review?.rating),
      dogSize: review?.dogSize ?? selectedDog?.size,
      space: review?.space,
      leashRequired: review?.leashRequired,
      text: review?.text ?? '',
      photos: toFormPhotos(review?.photoUrls ?? []),
    },
    mode: 'onTouched',
  });
  const submission = useFormSubmission(form, {
    save: ({ photos, ...values }, id) => {
      const content = { ...values, photoUrls: getPhotoUrls(photos) };
      return review ? updateReview(review.id, content) : createReview({ id, placeId, ...content });
    },
    isLongForm: true,
    successMessage: t(review ? 'common.saved' : 'reviews.form.posted'),
    onSaved: () => navigation.goBack(),
  });

  const { control } = form;
  return (
    <FormLayout
      title={t(review ? 'reviews.edit' : 'reviews.write')}
      submitLabel={t(review ? 'common.save' : 'reviews.form.post')}
      {...submission}
    >
      <PlaceLine placeId={placeId} />
      {review?.isHidden && <Banner icon="eye-off" message={t('reviews.hidden')} />}
      <FormCard title={t('reviews.form.visitTitle')}>
        <Controller
          control={control}
          name="rating"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <RatingInput value={value} error={error?.message} onChange={onChange} />
          )}
        />
        <FormChoiceField
          control={control}
          name="dogSize"
          label={t('reviews.form.dogSize')}
          hint={t('reviews.form.dogSizeHint')}
          options={DOG_SIZES.map((value) => ({ value, label: t(`reviews.dogSizes.${value}`) }))}
        />
        <FormChoiceField
          control={control}
          name="space"
          label={t('reviews.form.space')}
          options={spaces.map((value) => ({ value, label: t(`reviews.spaces.${value}`) }))}
        />
        <FormChoiceField
          control={control}
          name="leashRequired"
          label={t('reviews.form.leash')}
          options={[
            { value: true, label: t('common.yes') },
            { value: false, label: t('common.no') },
          ]}
        />
      </FormCard>
      <FormCard title={t('reviews.form.storyTitle')}>
        <FormTextField
          control={control}
          name="text"
          label={t('reviews.form.text')}
          placeholder={t('reviews.form.textPlaceholder')}
          hint={t('reviews.form.textHint', { minimum: MIN_TEXT_LENGTH })}
          characterLimit={MAX_TEXT_LENGTH}
          multiline
        />
        <FormPhotoField control={control} name="photos" label={t('media.photos')} isOptional />
      </FormCard>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  rating: { alignItems: 'center', gap: 2 },
});
