import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, Text } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { spacing } from '@/constants';
import { HomeAreaRow } from '@/features/homeArea/components/HomeAreaRow';

import { LanguageRow } from '../components/LanguageRow';
import { MenuSection } from '../components/MenuSection';
import { ProfileCard } from '../components/ProfileCard';
import { ShortcutTile } from '../components/ShortcutTile';

export function MyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen isTabRoot title={t('common.tabs.my')}>
      <ProfileCard />
      <View style={styles.shortcuts}>
        <ShortcutTile
          icon="paw"
          tone="cream"
          label={t('dogs.title')}
          onPress={() => navigation.navigate('Dogs')}
        />
        <ShortcutTile
          icon="images"
          tone="primary"
          label={t('photoCards.listTitle')}
          onPress={() => navigation.navigate('PhotoCards')}
        />
        <ShortcutTile
          icon="bookmark"
          tone="success"
          label={t('places.saved.title')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
      </View>
      <MenuSection title={t('account.sections.activity')}>
        <ListRow
          icon="location"
          title={t('account.places.title')}
          onPress={() => navigation.navigate('MyPlaces')}
        />
        <ListRow
          icon="star"
          title={t('account.reviews.title')}
          onPress={() => navigation.navigate('MyReviews')}
        />
        <ListRow
          icon="chatbubbles"
          title={t('feed.myPosts')}
          onPress={() => navigation.navigate('MyPosts')}
        />
        <ListRow
          icon="mail-open"
          title={t('account.invitations.title')}
          onPress={() => navigation.navigate('SentInvitations')}
        />
        <ListRow
          icon="storefront"
          title={t('owner.shops.title')}
          onPress={() => navigation.navigate('Shops')}
        />
      </MenuSection>
      <MenuSection title={t('account.sections.settings')}>
        <HomeAreaRow />
        <ListRow
          icon="notifications"
          title={t('notifications.settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LanguageRow />
        <ListRow
          icon="ban"
          title={t('moderation.blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </MenuSection>
      <MenuSection title={t('account.sections.about')}>
        <ListRow
          icon="document-text"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <ListRow
          icon="shield-checkmark"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="library"
          title={t('legal.attribution.title')}
          onPress={() => navigation.navigate('Attribution')}
        />
        <ListRow
          icon="help-buoy"
          title={t('legal.contact.title')}
          onPress={() => navigation.navigate('Contact')}
        />
      </MenuSection>
      <MenuSection title={t('account.sections.account')}>
        <ListRow
          icon="key"
          title={t('auth.recoveryCode.title')}
          description={t('account.recoveryCodeDescription')}
          onPress={() => navigation.navigate('RecoveryCode')}
        />
        <ListRow
          icon="log-out"
          title={t('auth.signOut.title')}
          onPress={() => navigation.navigate('SignOut')}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </MenuSection>
      <Text variant="caption" color="textSecondary" align="center">
        {t('account.version', { version: Constants.expoConfig?.version })}
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: spacing.sm },
});
