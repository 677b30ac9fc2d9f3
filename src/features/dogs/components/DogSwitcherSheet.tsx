import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, IconDisc, ListRow } from '@/components/common';
import { Sheet } from '@/components/modal';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { describeDog, joinDogNames } from '../dogFormat';
import { useDogSelection } from '../hooks/useDogSelection';
import { DogAvatar } from './DogAvatar';
import { DogOptionRow } from './DogOptionRow';

const OPTION_AVATAR_SIZE = 48;

type DogSwitcherSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  /** The log can also show all dogs at once. */
  purpose: 'admission' | 'log';
};

export function DogSwitcherSheet({
  isVisible,
  onClose,
  purpose,
}: DogSwitcherSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const { dogs, selectedDog, logDogs, selectDog, filterLog } = useDogSelection();
  const isForLog = purpose === 'log';
  const showsAllDogs = isForLog && logDogs.length > 1;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t(`dogs.switcher.${purpose}`)}>
      <View role="radiogroup">
        {isForLog && dogs.length > 1 && (
          <DogOptionRow
            role="radio"
            avatar={<IconDisc icon="paw" size={OPTION_AVATAR_SIZE} />}
            title={t('dogs.switcher.allDogs')}
            description={joinDogNames(dogs)}
            isChecked={showsAllDogs}
            onPress={() => closeAndRun(() => filterLog(null))}
          />
        )}
        {dogs.map((dog) => (
          <DogOptionRow
            key={dog.id}
            role="radio"
            avatar={<DogAvatar dog={dog} size={OPTION_AVATAR_SIZE} />}
            title={dog.name}
            description={describeDog(dog, currentTime)}
            isChecked={!showsAllDogs && dog.id === selectedDog?.id}
            onPress={() => closeAndRun(() => (isForLog ? filterLog(dog.id) : selectDog(dog.id)))}
          />
        ))}
      </View>
      {dogs.length > 0 && <Divider />}
      <View>
        <ListRow
          icon="add"
          title={t('dogs.add')}
          onPress={() => closeAndRun(() => navigation.navigate('DogEditor', {}))}
        />
        <ListRow
          icon="people"
          title={t('dogs.title')}
          onPress={() => closeAndRun(() => navigation.navigate('Dogs'))}
        />
      </View>
    </Sheet>
  );
}
