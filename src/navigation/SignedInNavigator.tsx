import {
  createPathConfigForStaticNavigation,
  getActionFromState,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { OnboardingScreen } from '@/features/auth/onboarding/OnboardingScreen';
import { useProfile } from '@/providers/ProfileProvider';
import { resolveLinkAction } from '@/utils/linkAction';

import { NavigationRoot } from './NavigationRoot';
import { rootStack } from './rootStack';
import { SignedInEffects } from './SignedInEffects';

const OnboardingStack = createNativeStackNavigator();
const RootStack = rootStack.getComponent();

const linkingConfig = {
  initialRouteName: 'Tabs',
  screens: createPathConfigForStaticNavigation(rootStack) ?? {},
} as const;

type LinkAction = ReturnType<typeof getActionFromState>;
type SignedInNavigatorProps = { initialUrl: string | null; onUrlHandled: () => void };

export function SignedInNavigator({
  initialUrl,
  onUrlHandled,
}: SignedInNavigatorProps): ReactElement {
  const profile = useProfile();
  const [isOnboarding, setIsOnboarding] = useState(profile.nickname === null);
  const navigationRef = useNavigationContainerRef();

  function getLinkAction(...args: Parameters<typeof getActionFromState>): LinkAction {
    const action = getActionFromState(...args);
    const focusedRoute = navigationRef.getRootState()?.routes.at(-1);
    return action && (resolveLinkAction(action, focusedRoute) as LinkAction);
  }

  if (isOnboarding) {
    return (
      <NavigationRoot key="onboarding">
        <OnboardingStack.Navigator screenOptions={{ headerShown: false }}>
          <OnboardingStack.Screen name="Onboarding">
            {() => (
              <OnboardingScreen pendingUrl={initialUrl} onComplete={() => setIsOnboarding(false)} />
            )}
          </OnboardingStack.Screen>
        </OnboardingStack.Navigator>
      </NavigationRoot>
    );
  }
  return (
    <NavigationRoot
      key="main"
      ref={navigationRef}
      linking={{
        prefixes: ['sallang://'],
        config: linkingConfig,
        getInitialURL: () => initialUrl,
        getActionFromState: getLinkAction,
      }}
      onStateChange={onUrlHandled}
    >
      <RootStack />
      <SignedInEffects />
    </NavigationRoot>
  );
}
