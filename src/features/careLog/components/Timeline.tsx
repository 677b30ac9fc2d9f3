import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary, StateMessage, type QueryState } from '@/components/common';
import { spacing } from '@/constants';
import type { Dog } from '@/features/dogs/queries';

import type { TimelineEntry } from '../logView';
import type { LogDay } from '../queries';
import { TimelineRow } from './TimelineRow';

type TimelineProps = {
  entries: TimelineEntry[];
  dogs: Dog[];
  logQuery: QueryState<LogDay>;
  isToday: boolean;
};

/** Queued entries show even while the day's stored entries cannot be loaded. */
export function Timeline({ entries, dogs, logQuery, isToday }: TimelineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.timeline}>
      {entries.map((entry) => (
        <TimelineRow
          key={entry.id}
          entry={entry}
          dogName={dogs.find((dog) => dog.id === entry.dogId)?.name ?? ''}
        />
      ))}
      <QueryBoundary query={logQuery} errorTitle={t('careLog.loadFailed')} isCompact>
        {() =>
          entries.length === 0 && (
            <StateMessage
              title={t(isToday ? 'careLog.empty.today' : 'careLog.empty.past')}
              description={t('careLog.empty.description')}
              isCompact
            />
          )
        }
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { marginTop: -spacing.md },
});
