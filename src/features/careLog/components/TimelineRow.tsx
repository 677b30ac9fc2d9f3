import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, IconDisc, Text, Touchable } from '@/components/common';
import { spacing } from '@/constants';
import { Photo } from '@/features/media/components/Photo';
import { PhotoPager } from '@/features/media/components/PhotoPager';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/providers/ProfileProvider';
import { formatTime } from '@/utils/seoulTime';

import { entryStyles } from '../entryTypes';
import type { TimelineEntry } from '../logView';

const TIME_WIDTH = 38;
const DISC_SIZE = 32;

type TimelineRowProps = { entry: TimelineEntry; dogName: string };

/** The author's own entry opens the editor. */
export function TimelineRow({ entry, dogName }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { syncState, ...storedEntry } = entry;
  const isEditable = entry.authorId === profile.id && syncState !== 'failed';

  const content = (
    <>
      <View style={styles.time}>
        <Text variant="caption" color="textSecondary">
          {formatTime(entry.at)}
        </Text>
      </View>
      <IconDisc {...entryStyles[entry.type]} size={DISC_SIZE} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="button" style={styles.title}>
            {t('careLog.entryTitle', { name: dogName, type: t(`careLog.types.${entry.type}`) })}
          </Text>
          <Attribution entry={entry} />
        </View>
        {entry.value ? (
          <Text variant="bodySmall" color="textSecondary">
            {entry.value}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View testID="log-entry">
      {isEditable ? (
        <Touchable
          accessibilityHint={t('common.edit')}
          onPress={() => navigation.navigate('LogEntryEditor', { entry: storedEntry })}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {entry.photoUrl ? (
        <Touchable
          aria-label={t('careLog.openPhoto', { name: dogName })}
          onPress={() => setIsViewerOpen(true)}
          style={styles.photoButton}
        >
          <Photo url={entry.photoUrl} style={styles.photo} />
        </Touchable>
      ) : null}
      {isViewerOpen && entry.photoUrl ? (
        <PhotoPager
          urls={[entry.photoUrl]}
          initialIndex={0}
          onClose={() => setIsViewerOpen(false)}
        />
      ) : null}
    </View>
  );
}

/** The author's nickname, or why the entry is not on the server yet. */
function Attribution({ entry }: { entry: TimelineEntry }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (entry.syncState === 'failed') {
    return <Badge tone="danger" icon="alert-circle" label={t('careLog.sync.failed')} />;
  }
  if (entry.syncState === 'pending' && !isOnline) {
    return <Badge tone="cream" icon="cloud-offline-outline" label={t('careLog.sync.queued')} />;
  }
  return (
    <View style={styles.author}>
      {entry.syncState === 'pending' && (
        <Icon name="cloud-upload-outline" size={14} color="textSecondary" />
      )}
      <Text variant="caption" color="textSecondary">
        {entry.authorNickname ?? t('common.deletedUser')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  time: { minWidth: TIME_WIDTH, minHeight: DISC_SIZE, justifyContent: 'center' },
  texts: { flex: 1, marginLeft: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: DISC_SIZE,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  photoButton: {
    alignSelf: 'flex-start',
    marginLeft: TIME_WIDTH + DISC_SIZE + spacing.sm * 2 + spacing.xs,
    marginBottom: spacing.sm,
  },
  photo: { width: 176, height: 132 },
});
