import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/common';
import { spacing } from '@/constants';
import { DogAvatarStack } from '@/features/dogs/components/DogAvatar';
import { DogSwitcherSheet } from '@/features/dogs/components/DogSwitcherSheet';
import { abbreviateDogNames } from '@/features/dogs/dogFormat';
import type { Dog } from '@/features/dogs/queries';

export function LogTitle({ dogs }: { dogs: Dog[] }): ReactElement {
  const { t } = useTranslation();
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);
  const title = t('careLog.title', { names: abbreviateDogNames(dogs) });
  return (
    <>
      <Touchable
        aria-label={title}
        accessibilityHint={t('dogs.switcher.open')}
        onPress={() => setIsSwitcherVisible(true)}
        style={styles.button}
      >
        <DogAvatarStack dogs={dogs} size={32} />
        <Text variant="header" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <DogSwitcherSheet
        purpose="log"
        isVisible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
  title: { flexShrink: 1 },
});
