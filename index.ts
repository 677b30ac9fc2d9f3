import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { registerSessionCleanup } from '@/features/auth/sessionCleanup';
import { registerWidgetTasks } from '@/features/liveStatus/backgroundTasks';
import { nativeServices } from '@/services/device/native/nativeServices';

registerSessionCleanup(nativeServices);
registerWidgetTasks(nativeServices);
registerRootComponent(() => createElement(App, { services: nativeServices }));
