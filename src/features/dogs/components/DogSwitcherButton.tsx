import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/common';

import { useDogSelection } from '../hooks/useDogSelection';
import { DogAvatar } from './DogAvatar';
import { DogSwitcherSheet } from './DogSwitcherSheet';

/** The avatar of the dog that the map answers for. Pressing it changes the dog. */
export function DogSwitcherButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const { selectedDog } = useDogSelection();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('dogs.switcher.open')}
        aria-valuetext={selectedDog?.name}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <DogAvatar dog={selectedDog} size={size} />
      </Touchable>
      <DogSwitcherSheet
        purpose="admission"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
