import { addEventListener, getLinkingURL } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';

import { ProfileBoundary } from '@/features/auth/components/ProfileBoundary';
import { useSession } from '@/hooks/useSession';

import { AuthNavigator } from './AuthNavigator';
import { SignedInNavigator } from './SignedInNavigator';

export function AppNavigator(): ReactElement {
  const session = useSession();
  // The newest deep link, kept until sign-in and onboarding are complete.
  const [pendingUrl, setPendingUrl] = useState(getLinkingURL);

  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => setPendingUrl(url));
    return () => subscription.remove();
  }, []);

  if (!session) return <AuthNavigator />;
  return (
    <ProfileBoundary key={session.userId}>
      <SignedInNavigator initialUrl={pendingUrl} onUrlHandled={() => setPendingUrl(null)} />
    </ProfileBoundary>
  );
}
