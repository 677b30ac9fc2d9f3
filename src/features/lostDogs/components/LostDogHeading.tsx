import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '@/components/common';
import { spacing } from '@/constants';
import { usePhotoSource } from '@/features/media/hooks/usePhotoSource';

import { formatTraits } from '../formatting';
import type { LostReport } from '../queries';

export function LostDogHeading({ dog }: Pick<LostReport, 'dog'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Avatar source={usePhotoSource(dog.photoUrl)} size={56} coat="gray" />
      <View style={styles.texts}>
        <Text role="heading" variant="header" color="danger">
          {t('lostDogs.headings.open', { name: dog.name })}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {formatTraits(dog)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
