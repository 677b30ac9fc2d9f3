import type { Profile } from '@/providers/ProfileProvider';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    nickname: '코코엄마',
    language: 'en',
    referralCode: 'K0K0M4MA',
    homeArea: null,
    homeRegion: null,
    ...overrides,
  };
}
