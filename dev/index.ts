import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import type { Services } from '../src/services/types';
import { createBrowserServices } from './browser/createBrowserServices';
import { loadSampleLibrary } from './browser/loadSampleLibrary';

function startApp(services: Services): void {
  registerRootComponent(() => createElement(App, { services }));
}

async function startInBrowser(): Promise<void> {
  const services = createBrowserServices();
  if (new URLSearchParams(location.search).has('sample')) await loadSampleLibrary(services);
  startApp(services);
}

if (Platform.OS === 'web') void startInBrowser();
else startApp(createDeviceServices());
