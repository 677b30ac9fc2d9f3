import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { nativeServices } from '@/services/device/native/nativeServices';

registerRootComponent(() => createElement(App, { services: nativeServices }));
