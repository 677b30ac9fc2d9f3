import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';

import type { DeviceServices } from '@/services/device/deviceServices';

const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function DeviceServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: DeviceServices }>): ReactElement {
  return <DeviceServicesContext value={services}>{children}</DeviceServicesContext>;
}

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error('useDeviceServices requires a DeviceServicesProvider ancestor.');
  return services;
}
