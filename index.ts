import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { registerWidgetTasks } from '@/features/liveStatus/backgroundTasks';
import { nativeServices } from '@/services/device/native/nativeServices';

registerWidgetTasks(nativeServices);
registerRootComponent(() => createElement(App, { services: nativeServices }));
