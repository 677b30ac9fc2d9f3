import { getResponseData, httpClient, type Schemas } from '@/services/api/client';
import { invalidateRoutes } from '@/services/api/queryClient';

export type Post = Schemas['PostResponse'];
export type Comment = Schemas['CommentResponse'];

function invalidateLists(): Promise<void> {
  return invalidateRoutes('/posts', '/me/posts');
}

async function invalidatePost(): Promise<void> {
  void invalidateLists();
  await invalidateRoutes('/posts/{post_id}', '/posts/{post_id}/comments');
}

export async function createPost(body: Schemas['PostRequest']): Promise<Post> {
  const post = await getResponseData(httpClient.POST('/posts', { body }));
  void invalidateLists();
  return post;
}

export async function updatePost(postId: string, body: Schemas['PostContent']): Promise<void> {
  await httpClient.PUT('/posts/{post_id}', { params: { path: { post_id: postId } }, body });
  await invalidatePost();
}

export async function setSoldState(postId: string, isSold: boolean): Promise<void> {
  await httpClient.PUT('/posts/{post_id}/sold-state', {
    params: { path: { post_id: postId } },
    body: { isSold },
  });
  await invalidatePost();
}

export async function removePost(postId: string): Promise<void> {
  await httpClient.DELETE('/posts/{post_id}', { params: { path: { post_id: postId } } });
  await invalidateLists();
}

export async function createComment(body: Schemas['CommentRequest']): Promise<void> {
  await httpClient.POST('/comments', { body });
  await invalidatePost();
}

export async function saveCommentText(commentId: string, text: string): Promise<void> {
  await httpClient.PUT('/comments/{comment_id}', {
    params: { path: { comment_id: commentId } },
    body: { text },
  });
  await invalidatePost();
}

export async function removeComment(commentId: string): Promise<void> {
  await httpClient.DELETE('/comments/{comment_id}', {
    params: { path: { comment_id: commentId } },
  });
  await invalidatePost();
}
