import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createExpoDeviceServices } from '@/device/expo/createExpoDeviceServices';

const services = createExpoDeviceServices();

registerRootComponent(() => createElement(App, { services }));
