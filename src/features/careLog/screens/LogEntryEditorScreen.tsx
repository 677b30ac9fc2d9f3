import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, IconButton } from '@/components/common';
import { useFormSubmission } from '@/components/form';
import { FormLayout } from '@/components/layout';
import { showToast } from '@/components/modal';
import { useConfirmedDeletion } from '@/components/modal/useConfirmedDeletion';
import { radii } from '@/constants';
import { useQueueActions } from '@/features/careQueue/useCareQueue';
import { Photo } from '@/features/media/components/Photo';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { formatMonthDay, formatTime, getSeoulDay, parseSeoulDay } from '@/utils/seoulTime';

import { EntryFields } from '../components/EntryFields';
import { entryFormSchema, type EntryFormValues } from '../entryFormSchema';
import type { EntryType, LogEntry } from '../entryTypes';
import { useCreateEntry } from '../hooks/useCreateEntry';

/** Without `pastDay`, the entry starts at the time at which the editor opens. */
type Draft = { type: EntryType; pastDay?: string; dogIds: string[]; photoUri?: string };
type EditorParams = { draft: Draft; entry?: undefined } | { entry: LogEntry; draft?: undefined };

function getDefaultValues({ draft, entry }: EditorParams): EntryFormValues {
  if (entry) {
    return {
      dogIds: [entry.dogId],
      type: entry.type,
      value: entry.value ?? '',
      at: new Date(entry.at),
    };
  }
  const now = new Date();
  const at = draft.pastDay ? parseSeoulDay(draft.pastDay, formatTime(now)) : now;
  return { dogIds: draft.dogIds, type: draft.type, value: '', at };
}

/** Adds, backdates, edits or deletes an entry. It writes to the queue, so it works offline. */
export function LogEntryEditorScreen({ route }: StaticScreenProps<EditorParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos } = useDeviceServices();
  const confirmDeletion = useConfirmedDeletion();
  const { enqueue } = useQueueActions();
  const createEntry = useCreateEntry();
  const { draft, entry } = route.params;
  const photoUrl = draft?.photoUri ?? entry?.photoUrl;
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: getDefaultValues(route.params),
    mode: 'onTouched',
  });

  async function saveEntries({ dogIds, type, value, at }: EntryFormValues): Promise<void> {
    const fields = { value: value || null, at: at.toISOString() };
    if (entry) return enqueue({ kind: 'updateEntry', entry: { ...entry, ...fields } });
    for (const [index, dogId] of dogIds.entries()) {
      try {
        // Each entry has its own copy, which is deleted after its upload.
        const photoCopy = draft?.photoUri ? await photos.persistPhoto(draft.photoUri) : null;
        await createEntry({ ...fields, dogId, type, photoUrl: photoCopy });
      } catch (error) {
        // A retry must skip the dogs whose entry is already queued.
        form.setValue('dogIds', dogIds.slice(index));
        throw error;
      }
    }
  }

  const submission = useFormSubmission(form, {
    save: saveEntries,
    hasUnsavedInput: draft?.photoUri !== undefined,
    onSaved() {
      // The Log may be showing another day, where the entry does not appear.
      const { at } = form.getValues();
      const isToday = getSeoulDay(at) === getSeoulDay(new Date());
      showToast(
        isToday ? t('careLog.form.saved') : t('careLog.form.savedOn', { date: formatMonthDay(at) }),
      );
      navigation.goBack();
    },
  });

  function deleteEntry(storedEntry: LogEntry): Promise<void> {
    return confirmDeletion({
      title: t('careLog.form.deleteTitle'),
      message: t('careLog.form.deleteMessage'),
      async deleteItem() {
        await enqueue({ kind: 'deleteEntry', entry: storedEntry });
        form.reset();
        setIsDeleted(true);
      },
    });
  }

  // Runs after the reset has rendered, so that the unsaved-changes guard does not ask.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <FormLayout
      title={
        entry
          ? t('careLog.form.editTitle', { type: t(`careLog.types.${entry.type}`) })
          : t('careLog.form.addTitle')
      }
      headerRight={
        entry && (
          <IconButton
            icon="trash-outline"
            label={t('careLog.form.delete')}
            onPress={() => deleteEntry(entry)}
          />
        )
      }
      submitLabel={t('common.save')}
      {...submission}
    >
      {photoUrl ? (
        <>
          <Photo
            url={photoUrl}
            size="full"
            accessibilityLabel={t('careLog.types.photo')}
            style={styles.photo}
          />
          <Banner icon="lock-closed" tone="primary" message={t('careLog.form.photoPrivacy')} />
        </>
      ) : null}
      <EntryFields control={form.control} isNew={!entry} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: radii.card },
});
