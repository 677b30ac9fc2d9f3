import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostCategory } from '../categories';
import { PostForm } from '../components/PostForm';
import { toPostFormValues } from '../postFormSchema';
import { createPost } from '../queries';

type Params = { regionCode: string; regionName: string; category?: PostCategory };

export function WritePostScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const { regionCode, regionName, category } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PostForm
      title={t('feed.write')}
      submitLabel={t('feed.editor.publish')}
      areaName={regionName}
      defaultValues={toPostFormValues({ category })}
      save={(content, id) => createPost({ ...content, id, regionCode })}
      onSaved={(post) => navigation.dispatch(StackActions.replace('Post', { postId: post.id }))}
    />
  );
}
