import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Icon, Text } from '@/components/common';
import { spacing } from '@/constants';
import { useProfile } from '@/providers/ProfileProvider';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <Card tone="primary" onPress={() => navigation.navigate('EditNickname')} style={styles.card}>
      <Avatar size={64} />
      <View style={styles.texts}>
        <Text variant="header">{profile.nickname}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('auth.nickname.edit')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
