import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  QueryBoundary,
  SegmentedTabs,
  Skeleton,
  SkeletonGroup,
  StateMessage,
} from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { radii } from '@/constants';
import { ReferralCard } from '@/features/referrals/components/ReferralCard';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { invalidateRoutes } from '@/services/api/queryClient';

import { EventCard } from '../components/EventCard';
import { Leaderboard } from '../components/Leaderboard';
import { OwnStanding } from '../components/OwnStanding';
import { getEventPhase } from '../eventPhase';
import { boards, useRankingQuery, type Board } from '../queries';

const COUNTDOWN_INTERVAL_MS = 1000;

function RankingSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {[148, 50, 210, 54, 54].map((height, index) => (
        <Skeleton key={index} height={height} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

export function RankingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime(useIsFocused() ? COUNTDOWN_INTERVAL_MS : undefined);
  const [board, setBoard] = useState<Board>('footprints');
  const queries = {
    footprints: useRankingQuery('footprints'),
    invites: useRankingQuery('invites'),
  };
  const event = queries.footprints.data?.event;
  const phase = event ? getEventPhase(event, currentTime) : 'none';
  const hasScores = phase === 'running' || phase === 'ended';
  const isFinal = phase === 'ended';
  const visibleRanking = queries[board].data;

  return (
    <ScrollScreen
      isTabRoot
      title={t('common.tabs.ranking')}
      headerRight={
        <IconButton
          icon="images-outline"
          label={t('photoCards.listTitle')}
          onPress={() => navigation.navigate('PhotoCards')}
        />
      }
      onRefresh={() => invalidateRoutes('/ranking')}
      footer={
        hasScores &&
        visibleRanking && (
          <OwnStanding board={board} standing={visibleRanking.ownStanding} isFinal={isFinal} />
        )
      }
    >
      <QueryBoundary
        query={queries.footprints}
        skeleton={<RankingSkeleton />}
        errorTitle={t('ranking.loadFailed')}
      >
        {() => (
          <>
            {event && <EventCard event={event} currentTime={currentTime} />}
            {hasScores ? (
              <>
                <SegmentedTabs
                  options={boards.map((value) => ({
                    value,
                    label: t(`ranking.boards.${value}.name`),
                  }))}
                  value={board}
                  onChange={setBoard}
                />
                {board === 'invites' && <ReferralCard />}
                <QueryBoundary query={queries[board]} errorTitle={t('ranking.loadFailed')}>
                  {(ranking) => <Leaderboard board={board} ranking={ranking} isFinal={isFinal} />}
                </QueryBoundary>
              </>
            ) : (
              <>
                <StateMessage
                  title={t(`ranking.withoutScores.${phase}.title`)}
                  description={t(`ranking.withoutScores.${phase}.description`)}
                  isCompact={phase === 'upcoming'}
                />
                <ReferralCard />
              </>
            )}
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}
