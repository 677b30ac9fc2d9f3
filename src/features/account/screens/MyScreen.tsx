import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { HomeAreaRow } from '@/features/homeArea/components/HomeAreaRow';

import { LanguageRow } from '../components/LanguageRow';
import { MenuSection } from '../components/MenuSection';
import { ProfileCard } from '../components/ProfileCard';

export function MyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen isTabRoot title={t('common.tabs.my')}>
      <ProfileCard />
      <MenuSection title={t('account.sections.activity')}>
        <ListRow icon="paw" title={t('dogs.title')} onPress={() => navigation.navigate('Dogs')} />
        <ListRow
          icon="bookmark"
          title={t('places.saved.title')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
        <ListRow
          icon="chatbubbles"
          title={t('feed.myPosts')}
          onPress={() => navigation.navigate('MyPosts')}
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
      </MenuSection>
    </ScrollScreen>
  );
}
