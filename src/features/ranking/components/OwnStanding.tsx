import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common';
import { useProfile } from '@/providers/ProfileProvider';

import type { Board, Ranking } from '../queries';
import { LeaderRow } from './LeaderRow';

type OwnStandingProps = { board: Board; standing: Ranking['ownStanding']; isFinal: boolean };

export function OwnStanding({ board, standing, isFinal }: OwnStandingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname } = useProfile();

  if (standing) {
    return (
      <View testID="own-standing">
        <LeaderRow board={board} leader={{ ...standing, nickname }} isOwn />
      </View>
    );
  }
  if (isFinal) return <Banner tone="primary" message={t('ranking.finalUnranked')} />;
  const mapAction = {
    label: t('ranking.findPlace'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
  };
  return (
    <Banner
      tone="primary"
      icon="paw"
      message={t(`ranking.boards.${board}.unranked`)}
      action={board === 'footprints' ? mapAction : undefined}
    />
  );
}
