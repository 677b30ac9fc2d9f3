import { renderAsync } from '@testing-library/react-native';

import { App } from '@/App';
import type { Profile } from '@/providers/ProfileProvider';
import type { DeviceServices } from '@/services/device/deviceServices';
import { restoreSession, startSession } from '@/services/session/sessionStore';

import { fakeApi } from './fakeApi';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { buildProfile } from './profile';

type RenderAppOptions = {
  isSignedIn?: boolean;
  profile?: Partial<Profile>;
  services?: Partial<DeviceServices>;
};

/** Renders the whole app with its real navigators. */
export async function renderApp({ isSignedIn = true, ...options }: RenderAppOptions = {}): Promise<{
  services: DeviceServices;
}> {
  const services = { ...createFakeDeviceServices(), ...options.services };
  const profile = buildProfile(options.profile);
  fakeApi.on('get', '/me', profile);
  if (isSignedIn) {
    await restoreSession(services.secureStorage);
    await startSession({ token: 'test-token', userId: profile.id });
  }
  await renderAsync(<App services={services} />);
  return { services };
}
