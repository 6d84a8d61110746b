import type { LocationProvider } from '@/services/LocationProvider';
import { createRequiredContext } from '@/ui/createRequiredContext';

export const [LocationProviderContext, useLocationProvider] =
  createRequiredContext<LocationProvider>('LocationProvider');
