import { useLanguageSync } from '@/features/account/hooks/useLanguageSync';

/** Runs the features' hooks that last for the whole session, inside the navigation container. */
export function SignedInEffects(): null {
  useLanguageSync();
  return null;
}
