import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { createDeviceBilling } from '@/adapters/createDeviceBilling';
import { createDeviceClock } from '@/adapters/createDeviceClock';
import { createDeviceCloudStore } from '@/adapters/createDeviceCloudStore';
import { createDeviceLocationProvider } from '@/adapters/createDeviceLocationProvider';
import { createDeviceNotifier } from '@/adapters/createDeviceNotifier';
import { createDeviceWidgetStore } from '@/adapters/createDeviceWidgetStore';
import { createHttpDataHost } from '@/adapters/createHttpDataHost';
import { createLocalServices } from '@/adapters/createLocalServices';
import { Root } from '@/Root';
import type { Services } from '@/services/Services';

const localServices = createLocalServices();
const clock = createDeviceClock();

const services: Services = {
  ...localServices,
  clock,
  billing: createDeviceBilling(clock, localServices.keyValueStore),
  cloudStore: createDeviceCloudStore(),
  dataHost: createHttpDataHost(Constants.expoConfig?.extra?.dataHostUrl),
  locationProvider: createDeviceLocationProvider(),
  notifier: createDeviceNotifier(),
  // At module scope: on Android this also registers the widget's headless task.
  widgetStore: createDeviceWidgetStore({ ...localServices, clock }),
};

function App(): ReactElement {
  return <Root services={services} />;
}

void preventAutoHideAsync();
registerRootComponent(App);
