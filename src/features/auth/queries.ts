import type { Profile } from '@/providers/ProfileProvider';
import { api } from '@/services/api/client';
import { queryClient } from '@/services/api/queryClient';

export const profileQueryOptions = api.queryOptions('get', '/me');

/** Publishes a profile that a write returned to every `useProfile` caller. */
export function cacheProfile(profile: Profile): void {
  queryClient.setQueryData(profileQueryOptions.queryKey, profile);
}
