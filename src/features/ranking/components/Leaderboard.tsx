import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StateMessage, Text } from '@/components/common';

import type { Board, Ranking } from '../queries';
import { LeaderRow } from './LeaderRow';
import { Podium, PODIUM_SIZE } from './Podium';

type LeaderboardProps = { board: Board; ranking: Ranking; isFinal: boolean };

/** Memoised, because its screen renders every second for the countdown. */
export const Leaderboard = memo(function Leaderboard({
  board,
  ranking: { leaders, ownStanding, dailyLimit },
  isFinal,
}: LeaderboardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {leaders.length === 0 ? (
        <StateMessage title={t(isFinal ? 'ranking.finalEmpty' : 'ranking.empty')} isCompact />
      ) : (
        <Podium board={board} leaders={leaders} />
      )}
      <View>
        {leaders.slice(PODIUM_SIZE).map((leader) => (
          <LeaderRow
            key={leader.rank}
            board={board}
            leader={leader}
            isOwn={leader.rank === ownStanding?.rank}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t(`ranking.boards.${board}.rules`, { dailyLimit })}
      </Text>
    </>
  );
});
