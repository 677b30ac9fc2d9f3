import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, type SheetAction } from '@/components/modal';
import { ContentMenu } from '@/features/moderation/components/ContentMenu';

import { useDeleteAction } from '../hooks/useDeleteAction';
import { removePost, setSoldState, type Post } from '../queries';

export function PostMenu({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteAction = useDeleteAction(t('feed.deletePost'), async () => {
    await removePost(post.id);
    navigation.goBack();
  });
  const editAction: SheetAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('EditPost', { post }),
  };
  const soldAction: SheetAction = {
    label: t(post.isSold ? 'feed.markAvailable' : 'feed.markSold'),
    icon: 'checkmark-circle-outline',
    onPress: () => void setSoldState(post.id, !post.isSold).catch(showErrorToast),
  };
  return (
    <ContentMenu
      contentType="post"
      content={post}
      authorActions={[...(post.category === 'trade' ? [soldAction] : []), editAction, deleteAction]}
      onBlocked={navigation.goBack}
    />
  );
}
