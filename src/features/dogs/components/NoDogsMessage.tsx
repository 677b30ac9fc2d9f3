import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Text } from '@/components/common';
import { spacing } from '@/constants';

/** The two ways to a first dog: adding one, or joining another guardian's team. */
export function NoDogsMessage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <Avatar size={104} />
      <Text variant="cardTitle" align="center" style={styles.spaced}>
        {t('dogs.empty.title')}
      </Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('dogs.empty.description')}
      </Text>
      <Button
        label={t('dogs.add')}
        size="medium"
        onPress={() => navigation.navigate('DogEditor', {})}
        style={[styles.spaced, styles.addButton]}
      />
      <Button
        label={t('dogs.join.open')}
        variant="text"
        size="medium"
        onPress={() => navigation.navigate('JoinCareTeam', {})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  spaced: { marginTop: spacing.md },
  addButton: { paddingHorizontal: spacing.xl },
});
