import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import { spacing } from '@/constants';
import type { Dog } from '@/features/dogs/queries';
import { usePhotoPicker } from '@/features/media/hooks/usePhotoPicker';

const SHORTCUTS = [
  { type: 'walk', icon: 'walk-outline' },
  { type: 'note', icon: 'create-outline' },
  { type: 'photo', icon: 'camera-outline' },
] as const;

type ShortcutType = (typeof SHORTCUTS)[number]['type'];

type EntryShortcutsProps = { dogs: Dog[]; pastDay: string | undefined };

export function EntryShortcuts({ dogs, pastDay }: EntryShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickPhotos, sourceSheet } = usePhotoPicker();

  async function openEditor(type: ShortcutType): Promise<void> {
    const [photoUri] = type === 'photo' ? await pickPhotos() : [];
    if (type === 'photo' && !photoUri) return;
    // A household usually walks together, while a note or a photo is about one dog.
    const dogIds = dogs.slice(0, type === 'walk' ? undefined : 1).map((dog) => dog.id);
    navigation.navigate('LogEntryEditor', { draft: { type, pastDay, dogIds, photoUri } });
  }

  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ type, icon }) => (
        <Button
          key={type}
          label={t(`careLog.types.${type}`)}
          accessibilityLabel={t(`careLog.shortcuts.${type}`)}
          icon={icon}
          variant="secondary"
          size="small"
          onPress={() => openEditor(type)}
          style={styles.button}
        />
      ))}
      {sourceSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.xs },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
