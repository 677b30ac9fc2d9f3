import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showErrorToast, showToast } from '@/components/modal';
import { spacing } from '@/constants';
import { useQueueActions } from '@/features/careQueue/useCareQueue';
import { abbreviateDogNames } from '@/features/dogs/dogFormat';
import type { Dog } from '@/features/dogs/queries';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { counterTypes, type CounterType, type LogEntry } from '../entryTypes';
import { useCreateEntry } from '../hooks/useCreateEntry';
import { summarizeCounter, type LogView } from '../logView';
import { CounterCard } from './CounterCard';
import { CounterDogSheet } from './CounterDogSheet';

type CountersProps = { view: LogView; dogs: Dog[]; pastDay: string | undefined };

/** Today a tap logs at once. On `pastDay` it opens the editor, which asks for the time. */
export function Counters({ view, dogs, pastDay }: CountersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const createEntry = useCreateEntry();
  const { enqueue } = useQueueActions();
  const [sheetType, setSheetType] = useState<CounterType | null>(null);

  async function deleteEntries(entries: LogEntry[]): Promise<void> {
    for (const entry of entries) await enqueue({ kind: 'deleteEntry', entry });
  }

  async function createEntries(type: CounterType, entryDogs: Dog[]): Promise<void> {
    void impactAsync(ImpactFeedbackStyle.Light);
    const fields = { type, at: new Date().toISOString(), value: null, photoUrl: null };
    const entries: LogEntry[] = [];
    for (const dog of entryDogs) entries.push(await createEntry({ ...fields, dogId: dog.id }));
    const name = abbreviateDogNames(entryDogs);
    showToast(t('careLog.logged', { name, type: t(`careLog.types.${type}`) }), {
      action: {
        label: t('careLog.undo'),
        onPress: () => deleteEntries(entries).catch(showErrorToast),
      },
    });
  }

  function addEntries(type: CounterType, entryDogs: Dog[]): void {
    const dogIds = entryDogs.map((dog) => dog.id);
    if (pastDay) navigation.navigate('LogEntryEditor', { draft: { type, pastDay, dogIds } });
    else createEntries(type, entryDogs).catch(showErrorToast);
  }

  return (
    <View style={styles.row}>
      {counterTypes.map((type) => (
        <CounterCard
          key={type}
          type={type}
          summary={summarizeCounter(view, type)}
          dogNames={abbreviateDogNames(dogs)}
          currentTime={pastDay ? null : currentTime}
          onPress={() => (dogs.length > 1 ? setSheetType(type) : addEntries(type, dogs))}
        />
      ))}
      {sheetType && (
        <CounterDogSheet
          type={sheetType}
          view={view}
          dogs={dogs}
          currentTime={pastDay ? null : currentTime}
          onSelect={(selectedDogs) => addEntries(sheetType, selectedDogs)}
          onClose={() => setSheetType(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
