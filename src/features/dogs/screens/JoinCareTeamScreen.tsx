import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JoinCareTeamForm } from '../components/JoinCareTeamForm';
import { useDogSelection } from '../hooks/useDogSelection';

type JoinCareTeamParams = { code?: string } | undefined;

/** An invitation link fills in the code. Joining still takes the user's tap. */
export function JoinCareTeamScreen({ route }: StaticScreenProps<JoinCareTeamParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filterLog } = useDogSelection();
  const code = route.params?.code;

  function openLog(): void {
    filterLog(null);
    navigation.navigate('Tabs', { screen: 'Log' }, { pop: true });
  }

  return (
    <JoinCareTeamForm
      key={code}
      title={t('dogs.join.title')}
      initialCode={code}
      onJoined={openLog}
    />
  );
}
