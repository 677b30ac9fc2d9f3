import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, SectionHeading } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { NoDogsMessage } from '@/features/dogs/components/NoDogsMessage';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useDogsQuery } from '@/features/dogs/queries';
import { LiveStatusButton } from '@/features/liveStatus/components/LiveStatusButton';
import { DoseConflicts } from '@/features/medications/components/DoseConflicts';
import { DoseSchedule } from '@/features/medications/components/DoseSchedule';
import { WalkAdviceCard } from '@/features/weather/components/WalkAdviceCard';
import { queryClient } from '@/services/api/queryClient';

import { Counters } from '../components/Counters';
import { CalendarButton, PastDayBar } from '../components/DayNavigation';
import { EntryShortcuts } from '../components/EntryShortcuts';
import { FailedItems } from '../components/FailedItems';
import { LogSkeleton } from '../components/LogSkeleton';
import { LogTitle } from '../components/LogTitle';
import { Timeline } from '../components/Timeline';
import { useLogDay } from '../hooks/useLogDay';
import { useLogView } from '../hooks/useLogView';

// Picks up a teammate's edit of a dog, and the user's own removal from a team.
const DOGS_POLL_INTERVAL_MS = 30_000;

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const dogsQuery = useDogsQuery(useIsFocused() && DOGS_POLL_INTERVAL_MS);
  const { logDogs: dogs } = useDogSelection();
  const dayProps = useLogDay();
  const { day, today } = dayProps;
  const isToday = day === today;
  const { view, logQuery } = useLogView(day, dogs);

  return (
    <ScrollScreen
      isTabRoot
      title={dogs.length > 0 ? <LogTitle dogs={dogs} /> : t('common.tabs.log')}
      headerRight={dogs.length > 0 && <CalendarButton {...dayProps} />}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['get'] })}
    >
      <FailedItems />
      <QueryBoundary query={dogsQuery} skeleton={<LogSkeleton />} errorTitle={t('dogs.loadFailed')}>
        {() =>
          dogs.length === 0 ? (
            <>
              <NoDogsMessage />
              <WalkAdviceCard />
            </>
          ) : (
            <>
              {!isToday && <PastDayBar {...dayProps} />}
              <Counters view={view} dogs={dogs} day={day} isToday={isToday} />
              <EntryShortcuts dogs={dogs} day={day} />
              {isToday && <WalkAdviceCard />}
              <DoseConflicts />
              <DoseSchedule dogs={dogs} day={day} isToday={isToday} />
              <SectionHeading
                title={t(isToday ? 'careLog.timeline.today' : 'careLog.timeline.past')}
                trailing={isToday && <LiveStatusButton />}
              />
              <Timeline entries={view.entries} dogs={dogs} logQuery={logQuery} isToday={isToday} />
            </>
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
}
