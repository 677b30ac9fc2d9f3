import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard, Linking } from 'react-native';

import { ActionSheet, showToast, type SheetAction } from '@/components/modal';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { PhotoService, PhotoSource } from '@/services/device/photos';

export const PHOTO_SOURCES: readonly PhotoSource[] = ['library', 'camera'];

const SOURCE_ICONS = { library: 'images-outline', camera: 'camera-outline' } as const;

type PickRequest = { maxCount: number; resolve: (uris: string[]) => void };

type PhotoPicker = {
  /** Asks for the source and resolves to the picked URIs. Stays pending if the sheet is closed. */
  pickPhotos: (maxCount?: number) => Promise<string[]>;
  deniedSources: PhotoSource[];
  /** Render it once. */
  sourceSheet: ReactElement;
};

async function listDeniedSources(photos: PhotoService): Promise<PhotoSource[]> {
  const statuses = await Promise.all(PHOTO_SOURCES.map((source) => photos.getPermission(source)));
  return PHOTO_SOURCES.filter((_source, index) => statuses[index] === 'denied');
}

export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { photos } = useDeviceServices();
  const [request, setRequest] = useState<PickRequest | null>(null);
  const [deniedSources, setDeniedSources] = useState<PhotoSource[]>([]);

  const refreshPermissions = useCallback(
    () => void listDeniedSources(photos).then(setDeniedSources),
    [photos],
  );
  useEffect(() => {
    refreshPermissions();
    const subscription = AppState.addEventListener('change', refreshPermissions);
    return () => subscription.remove();
  }, [refreshPermissions]);

  function pickPhotos(maxCount = 1): Promise<string[]> {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ maxCount, resolve }));
  }

  async function pickFromSource(source: PhotoSource): Promise<void> {
    try {
      request?.resolve(await photos.pickPhotos(source, request.maxCount));
    } catch {
      showToast(t('media.pickFailed'), { isError: true });
      request?.resolve([]);
    }
    refreshPermissions();
  }

  function createAction(source: PhotoSource): SheetAction {
    const icon = SOURCE_ICONS[source];
    return deniedSources.includes(source)
      ? { icon, label: t(`media.allowSource.${source}`), onPress: () => Linking.openSettings() }
      : { icon, label: t(`media.sources.${source}`), onPress: () => pickFromSource(source) };
  }

  const sourceSheet = (
    <ActionSheet
      isVisible={request !== null}
      title={t('media.addPhoto')}
      actions={PHOTO_SOURCES.map(createAction)}
      onClose={() => setRequest(null)}
    />
  );
  return { pickPhotos, deniedSources, sourceSheet };
}
