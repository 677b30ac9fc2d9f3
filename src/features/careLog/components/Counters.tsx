import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showErrorToast, showToast } from '@/components/modal';
import { spacing } from '@/constants';
import { useQueueActions } from '@/features/careQueue/useCareQueue';
import type { Dog } from '@/features/dogs/queries';

import { counterTypes, type CounterType } from '../entryTypes';
import { useCreateEntry } from '../hooks/useCreateEntry';
import type { LogView } from '../logView';
import { CounterCard } from './CounterCard';

type CountersProps = { view: LogView; dogs: Dog[]; day: string; isToday: boolean };

/** Today a tap logs at once. On a past day it opens the editor, which asks for the time. */
export function Counters({ view, dogs, day, isToday }: CountersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createEntry = useCreateEntry();
  const { enqueue } = useQueueActions();

  async function logNow(type: CounterType, dog: Dog): Promise<void> {
    void impactAsync(ImpactFeedbackStyle.Light);
    const at = new Date().toISOString();
    const entry = await createEntry({ dogId: dog.id, type, at, value: null, photoUrl: null });
    const undoEntry = () => enqueue({ kind: 'deleteEntry', entry }).catch(showErrorToast);
    showToast(t('careLog.logged', { name: dog.name, type: t(`careLog.types.${type}`) }), {
      action: { label: t('careLog.undo'), onPress: undoEntry },
    });
  }

  function addEntry(type: CounterType, dog: Dog): void {
    if (isToday) logNow(type, dog).catch(showErrorToast);
    else navigation.navigate('LogEntryEditor', { draft: { type, day, dogIds: [dog.id] } });
  }

  return (
    <View style={styles.row}>
      {counterTypes.map((type) => (
        <CounterCard
          key={type}
          type={type}
          view={view}
          dogs={dogs}
          showsElapsedTime={isToday}
          onAdd={(dog) => addEntry(type, dog)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
