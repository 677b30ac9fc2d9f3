import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc, ListRow } from '@/components/common';
import { Sheet } from '@/components/modal';
import { DogAvatar } from '@/features/dogs/components/DogAvatar';
import { joinDogNames } from '@/features/dogs/dogFormat';
import type { Dog } from '@/features/dogs/queries';

import { describeCounter } from '../counterText';
import { entryStyles, type CounterType } from '../entryTypes';
import { summarizeCounter, type LogView } from '../logView';

const ROW_AVATAR_SIZE = 48;

type CounterDogSheetProps = {
  type: CounterType;
  view: LogView;
  dogs: Dog[];
  /** Null on a past day, which has no elapsed time. */
  currentTime: Date | null;
  onSelect: (dogs: Dog[]) => void;
  onClose: () => void;
};

/** Asks which dog a counter tap is for, and shows each dog's own count. */
export function CounterDogSheet({
  type,
  view,
  dogs,
  currentTime,
  onSelect,
  onClose,
}: CounterDogSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('careLog.chooseDog', { type: t(`careLog.types.${type}`) });
  const addIcon = <IconDisc icon="add" tone={entryStyles[type].tone} />;

  function selectDogs(selectedDogs: Dog[]): void {
    onClose();
    onSelect(selectedDogs);
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <View>
        {dogs.map((dog) => (
          <ListRow
            key={dog.id}
            leading={<DogAvatar dog={dog} size={ROW_AVATAR_SIZE} />}
            title={dog.name}
            description={describeCounter(summarizeCounter(view, type, dog.id), currentTime)}
            trailing={addIcon}
            onPress={() => selectDogs([dog])}
          />
        ))}
        <ListRow
          leading={<IconDisc icon="paw" size={ROW_AVATAR_SIZE} />}
          title={t('dogs.switcher.allDogs')}
          description={joinDogNames(dogs)}
          trailing={addIcon}
          onPress={() => selectDogs(dogs)}
        />
      </View>
    </Sheet>
  );
}
