import { createNavigationContainerRef, type Route } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import { ProfileBoundary } from '@/features/auth/components/ProfileBoundary';
import { cacheProfile } from '@/features/auth/queries';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { RootProviders } from '@/providers/RootProviders';
import type { Profile } from '@/providers/ProfileProvider';
import type { DeviceServices } from '@/services/device/deviceServices';
import { restoreSession, startSession } from '@/services/session/sessionStore';

import { createFakeDeviceServices } from './fakeDeviceServices';
import { buildProfile } from './profile';

type RenderOptions = {
  params?: object;
  profile?: Partial<Profile>;
  services?: Partial<DeviceServices>;
};

type RenderResult = {
  services: DeviceServices;
  /** Receives (routeName, params) for each navigation to another screen. */
  navigate: jest.Mock;
  /** Dispatches the action of Android's back button and of the iOS back gesture. */
  goBack: () => void;
  /** Whether the screen went back. */
  isClosed: () => boolean;
};

const Stack = createNativeStackNavigator();
const PreviousScreen = (): null => null;

/** Renders one screen for a signed-in user, pushed on a stack, inside the app's providers. */
export async function renderScreen(
  Screen: (props: never) => ReactElement | null,
  options: RenderOptions = {},
): Promise<RenderResult> {
  const services = { ...createFakeDeviceServices(), ...options.services };
  const profile = buildProfile(options.profile);
  await restoreSession(services.secureStorage);
  await startSession({ token: 'test-token', userId: profile.id });
  cacheProfile(profile);

  const navigate = jest.fn();
  const navigationRef = createNavigationContainerRef();
  await renderAsync(
    <RootProviders services={services}>
      <ProfileBoundary>
        <NavigationRoot
          ref={navigationRef}
          initialState={{
            routes: [{ name: 'Previous' }, { name: 'Subject', params: options.params }],
          }}
          onUnhandledAction={({ payload }) => {
            const route = payload as Route<string> | undefined;
            navigate(route?.name, route?.params);
          }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous" component={PreviousScreen} />
            <Stack.Screen name="Subject" component={Screen as ComponentType<object>} />
          </Stack.Navigator>
        </NavigationRoot>
      </ProfileBoundary>
    </RootProviders>,
  );
  return {
    services,
    navigate,
    goBack: () => navigationRef.goBack(),
    isClosed: () => !navigationRef.canGoBack(),
  };
}

export function renderComponent(
  element: ReactElement,
  options?: RenderOptions,
): Promise<RenderResult> {
  return renderScreen(() => element, options);
}
