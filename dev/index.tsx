import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Suspense, use, type ReactElement } from 'react';

import { createDeviceClock } from '@/adapters/createDeviceClock';
import { createHttpDataHost } from '@/adapters/createHttpDataHost';
import { createLocalServices } from '@/adapters/createLocalServices';
import { Root } from '@/Root';

import { isAutomated, prepareAutomation } from './browserAutomation';
import { createDevServices } from './createDevServices';
import { getDataHostPort } from './dataHostPort';
import { DevPanel } from './DevPanel';

// The data host runs on the machine that serves this bundle.
const [hostName, port] = (Constants.expoConfig?.hostUri ?? globalThis.location.host).split(':');

const services = createDevServices({
  ...createLocalServices(),
  clock: createDeviceClock(),
  dataHost: createHttpDataHost(`http://${hostName}:${getDataHostPort(Number(port))}`),
});
const preparation = prepareAutomation(services);

function PreparedRoot(): ReactElement {
  use(preparation);
  return <Root services={services} />;
}

function DevApp(): ReactElement {
  return (
    <Suspense>
      <PreparedRoot />
      {!isAutomated() && <DevPanel services={services} />}
    </Suspense>
  );
}

registerRootComponent(DevApp);
