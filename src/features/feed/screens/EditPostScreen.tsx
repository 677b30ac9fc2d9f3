import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAreaName } from '../byline';
import { PostForm } from '../components/PostForm';
import { toPostFormValues } from '../postFormSchema';
import { updatePost, type Post } from '../queries';

export function EditPostScreen({ route }: StaticScreenProps<{ post: Post }>): ReactElement {
  const { post } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PostForm
      title={t('feed.editor.editTitle')}
      submitLabel={t('common.save')}
      areaName={getAreaName(post)}
      defaultValues={toPostFormValues(post)}
      save={(content) => updatePost(post.id, content)}
      onSaved={() => navigation.goBack()}
    />
  );
}
