import { httpClient, type Schemas } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';

/** Flags and blocks change lists in several features, so every cached response becomes stale. */
async function invalidateContent(): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: ['get'] });
}

export async function flagContent(body: Schemas['FlagRequest']): Promise<void> {
  await httpClient.POST('/flags', { body });
  if (body.contentType === 'one_liner') void invalidateContent();
}

export async function blockUser(userId: string): Promise<void> {
  await httpClient.PUT('/me/blocks/{user_id}', { params: { path: { user_id: userId } } });
  void invalidateContent();
}

export async function unblockUser(userId: string): Promise<void> {
  await httpClient.DELETE('/me/blocks/{user_id}', { params: { path: { user_id: userId } } });
  await invalidateContent();
}
