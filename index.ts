import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { createDeviceAdapters } from '@/lib/platform/device-adapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const adapters = createDeviceAdapters(apiUrl);

registerRootComponent(() => createElement(App, { apiUrl, adapters }));
