import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/services/Services';

import { Startup } from './Startup';

const routes = require.context('./app');

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <Startup services={services}>
      <ExpoRoot context={routes} />
    </Startup>
  );
}
