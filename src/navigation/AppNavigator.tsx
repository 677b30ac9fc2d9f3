import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';

import { RenderErrorBoundary } from '@/components/layout';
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

  // Android's process outlives its activity, and would open the same link at the next launch.
  useEffect(() => clearInitialURL(), [pendingUrl]);

  function clearPendingUrl(): void {
    setPendingUrl(null);
  }

  if (!session) return <AuthNavigator />;
  return (
    <RenderErrorBoundary key={session.userId} onReset={clearPendingUrl}>
      <ProfileBoundary>
        <SignedInNavigator initialUrl={pendingUrl} onUrlHandled={clearPendingUrl} />
      </ProfileBoundary>
    </RenderErrorBoundary>
  );
}
