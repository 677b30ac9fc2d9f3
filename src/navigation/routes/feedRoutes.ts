import { EditPostScreen } from '@/features/feed/screens/EditPostScreen';
import { MyPostsScreen } from '@/features/feed/screens/MyPostsScreen';
import { PostScreen } from '@/features/feed/screens/PostScreen';
import { WritePostScreen } from '@/features/feed/screens/WritePostScreen';

export const feedRoutes = {
  Post: { screen: PostScreen, linking: 'posts/:postId' },
  WritePost: WritePostScreen,
  EditPost: EditPostScreen,
  MyPosts: { screen: MyPostsScreen, linking: 'my-posts' },
};
