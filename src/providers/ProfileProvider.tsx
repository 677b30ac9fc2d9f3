import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';

import type { Schemas } from '@/services/api/client';

export type Profile = Schemas['Profile'];

const ProfileContext = createContext<Profile | null>(null);

export function ProfileProvider({
  profile,
  children,
}: PropsWithChildren<{ profile: Profile }>): ReactElement {
  return <ProfileContext value={profile}>{children}</ProfileContext>;
}

/** The signed-in user, from `GET /me`. Available on every screen after sign-in, also offline. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile requires a ProfileProvider ancestor.');
  return profile;
}
