import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common';
import { Field, type FieldProps } from '@/components/form';
import { spacing } from '@/constants';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { ApiError, getErrorMessage } from '@/services/api/errors';

import { getPhotoUrls, isUploading, MAX_PHOTO_COUNT, type FormPhoto } from '../formPhotos';
import { PHOTO_SOURCES, usePhotoPicker } from '../hooks/usePhotoPicker';
import { uploadPhoto, type MediaPurpose } from '../uploadPhoto';
import { AddSlot, EmptySlot, FilledSlot } from './PhotoSlot';

export type PhotoFieldProps = FieldProps & {
  value: FormPhoto[];
  onChange: (photos: FormPhoto[]) => void;
  maxCount?: number;
  purpose?: MediaPurpose;
};

/** Picks photos and uploads each at once, so that submitting the form only sends their URLs. */
export function PhotoField({
  value,
  onChange,
  maxCount = MAX_PHOTO_COUNT,
  purpose,
  hint,
  ...fieldProps
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { photos: photoService } = useDeviceServices();
  const { pickPhotos, deniedSources, sourceSheet } = usePhotoPicker();
  // Uploads finish in any order, and several can finish between two renders.
  const latestPhotos = useRef(value);
  useEffect(() => {
    latestPhotos.current = value;
  }, [value]);

  function setPhotos(photos: FormPhoto[]): void {
    latestPhotos.current = photos;
    onChange(photos);
  }

  function replacePhoto(newPhoto: FormPhoto): void {
    setPhotos(latestPhotos.current.map((photo) => (photo.uri === newPhoto.uri ? newPhoto : photo)));
  }

  function removePhoto(uri: string): void {
    setPhotos(latestPhotos.current.filter((photo) => photo.uri !== uri));
  }

  async function startUpload(uri: string): Promise<void> {
    replacePhoto({ uri });
    try {
      replacePhoto({ uri, url: await uploadPhoto(photoService, uri, purpose) });
    } catch (error) {
      const isTransient = error instanceof ApiError && error.isTransient;
      replacePhoto({ uri, uploadError: { message: getErrorMessage(error), isTransient } });
    }
  }

  async function addPhotos(): Promise<void> {
    const uris = await pickPhotos(maxCount - value.length);
    setPhotos([...latestPhotos.current, ...uris.map((uri) => ({ uri }))].slice(0, maxCount));
    await Promise.all(uris.map(startUpload));
  }

  function retryUploads(): Promise<unknown> {
    const retryablePhotos = value.filter((photo) => photo.uploadError?.isTransient);
    return Promise.all(retryablePhotos.map(({ uri }) => startUpload(uri)));
  }

  const failedPhoto = value.find((photo) => photo.uploadError);
  const isDisabled = deniedSources.length === PHOTO_SOURCES.length;
  const deniedSource = isDisabled ? 'all' : deniedSources[0];
  const progress = value.some(isUploading)
    ? t('media.progress', { uploadedCount: getPhotoUrls(value).length, totalCount: value.length })
    : undefined;

  return (
    <Field {...fieldProps} hint={progress ?? hint}>
      <View style={styles.slots}>
        {value.map((photo, index) => (
          <FilledSlot
            key={photo.uri}
            photo={photo}
            number={index + 1}
            onRemove={() => removePhoto(photo.uri)}
          />
        ))}
        {value.length < maxCount && (
          <AddSlot
            counter={`${value.length}/${maxCount}`}
            isDisabled={isDisabled}
            onPress={addPhotos}
          />
        )}
        {Array.from({ length: maxCount - value.length - 1 }, (_slot, index) => (
          <EmptySlot key={index} />
        ))}
      </View>
      {failedPhoto?.uploadError && (
        <Banner
          tone="danger"
          title={t('media.uploadFailed')}
          message={failedPhoto.uploadError.message}
          action={
            failedPhoto.uploadError.isTransient
              ? { label: t('common.retry'), onPress: retryUploads }
              : { label: t('media.remove'), onPress: () => removePhoto(failedPhoto.uri) }
          }
        />
      )}
      {deniedSource && (
        <Banner
          icon="lock-closed"
          message={t(`media.deniedHints.${deniedSource}`)}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {sourceSheet}
    </Field>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
