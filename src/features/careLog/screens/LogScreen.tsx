import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, SectionHeading } from '@/components/common';
import { Screen, ScrollScreen } from '@/components/layout';
import { NoDogsMessage } from '@/features/dogs/components/NoDogsMessage';
import { useDogSelection } from '@/features/dogs/hooks/useDogSelection';
import { useDogsQuery, type Dog } from '@/features/dogs/queries';
import { LiveStatusButton } from '@/features/liveStatus/components/LiveStatusButton';
import { DoseConflicts } from '@/features/medications/components/DoseConflicts';
import { DoseSchedule } from '@/features/medications/components/DoseSchedule';
import { WalkAdviceCard } from '@/features/weather/components/WalkAdviceCard';

import { Counters } from '../components/Counters';
import { CalendarButton, PastDayBar } from '../components/DayNavigation';
import { EntryShortcuts } from '../components/EntryShortcuts';
import { FailedItems } from '../components/FailedItems';
import { LogSkeleton } from '../components/LogSkeleton';
import { LogTitle } from '../components/LogTitle';
import { Timeline } from '../components/Timeline';
import { useLogDay } from '../hooks/useLogDay';
import { useLogView } from '../hooks/useLogView';
import { refetchLogScreen } from '../queries';

// Picks up a teammate's edit of a dog, and the user's own removal from a team.
const DOGS_POLL_INTERVAL_MS = 30_000;

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const dogsQuery = useDogsQuery(useIsFocused() && DOGS_POLL_INTERVAL_MS);
  const { logDogs } = useDogSelection();
  if (logDogs.length > 0) return <DogLog dogs={logDogs} />;
  return (
    <ScrollScreen isTabRoot title={t('common.tabs.log')} onRefresh={refetchLogScreen}>
      <FailedItems />
      <QueryBoundary query={dogsQuery} skeleton={<LogSkeleton />} errorTitle={t('dogs.loadFailed')}>
        {() => (
          <>
            <NoDogsMessage />
            <WalkAdviceCard />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}

function DogLog({ dogs }: { dogs: Dog[] }): ReactElement {
  const { t } = useTranslation();
  const daySelection = useLogDay();
  const { day, today } = daySelection;
  const isToday = day === today;
  const pastDay = isToday ? undefined : day;
  const { view, logQuery } = useLogView(day, dogs);
  return (
    <Screen
      isTabRoot
      title={<LogTitle dogs={dogs} />}
      headerRight={<CalendarButton {...daySelection} />}
    >
      <Timeline entries={view.entries} dogs={dogs} logQuery={logQuery} isToday={isToday}>
        <FailedItems />
        {!isToday && <PastDayBar {...daySelection} />}
        <Counters view={view} dogs={dogs} pastDay={pastDay} />
        <EntryShortcuts dogs={dogs} pastDay={pastDay} />
        {isToday && <WalkAdviceCard />}
        <DoseConflicts />
        <DoseSchedule dogs={dogs} day={day} isToday={isToday} />
        <SectionHeading
          title={t(isToday ? 'careLog.timeline.today' : 'careLog.timeline.past')}
          trailing={isToday && <LiveStatusButton />}
        />
      </Timeline>
    </Screen>
  );
}
