import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Touchable } from '@/components/common';

/** A labelled header action, since an icon alone would be missed in an emergency. */
export function ReportLostDogButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('lostDogs.reportAction')}
      onPress={() => navigation.navigate('ReportLostDog', {})}
      style={styles.button}
    >
      <Badge label={t('lostDogs.detail.title')} icon="megaphone" tone="danger" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
