import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common';
import { Field, type FieldProps } from '@/components/form';
import { spacing } from '@/constants';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { getErrorMessage } from '@/services/api/errors';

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

  async function startUpload(uri: string): Promise<void> {
    replacePhoto({ uri });
    try {
      replacePhoto({ uri, url: await uploadPhoto(photoService, uri, purpose) });
    } catch (error) {
      replacePhoto({ uri, uploadError: getErrorMessage(error) });
    }
  }

  async function addPhotos(): Promise<void> {
    const uris = await pickPhotos(maxCount - value.length);
    setPhotos([...latestPhotos.current, ...uris.map((uri) => ({ uri }))].slice(0, maxCount));
    await Promise.all(uris.map(startUpload));
  }

  const failedPhotos = value.filter((photo) => photo.uploadError);
  const uploadError = failedPhotos[0]?.uploadError;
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
            onRemove={() => setPhotos(value.filter(({ uri }) => uri !== photo.uri))}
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
      {uploadError && (
        <Banner
          tone="danger"
          title={t('media.uploadFailed')}
          message={uploadError}
          action={{
            label: t('common.retry'),
            onPress: () => Promise.all(failedPhotos.map(({ uri }) => startUpload(uri))),
          }}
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
