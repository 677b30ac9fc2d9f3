import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { colors, opacities, radii } from '@/constants';

import { isUploading, type FormPhoto } from '../formPhotos';
import { Photo } from './Photo';

type FilledSlotProps = { photo: FormPhoto; number: number; onRemove: () => void };

/** The whole slot is the remove button, because a corner alone would be under 44 pt. */
export function FilledSlot({ photo, number, onRemove }: FilledSlotProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('media.removePhoto', { number })}
      onPress={onRemove}
      style={styles.slot}
    >
      <Photo url={photo.uri} style={StyleSheet.absoluteFill} />
      {!photo.url && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          {isUploading(photo) ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon name="alert-circle" size={22} color="onPrimary" />
          )}
        </View>
      )}
      <View style={styles.removeIcon}>
        <Icon name="close" size={13} color="onPrimary" />
      </View>
    </Touchable>
  );
}

type AddSlotProps = { counter: string; isDisabled: boolean; onPress: () => void };

export function AddSlot({ counter, isDisabled, onPress }: AddSlotProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('media.addPhoto')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.slot, styles.empty, styles.add, isDisabled && styles.disabled]}
    >
      <Icon name="camera" size={20} color="primary" />
      <Text variant="caption" weight="medium" color="primary" maxFontSizeMultiplier={1.2}>
        {counter}
      </Text>
    </Touchable>
  );
}

export function EmptySlot(): ReactElement {
  return <View style={[styles.slot, styles.empty]} />;
}

const styles = StyleSheet.create({
  slot: {
    flex: 1,
    maxWidth: 88,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.input,
  },
  empty: { borderStyle: 'dashed', backgroundColor: colors.page },
  add: { borderStyle: 'solid', borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { opacity: opacities.disabled },
  overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.backdrop },
  removeIcon: {
    position: 'absolute',
    top: 3,
    right: 3,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
});
