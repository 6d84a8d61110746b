import { createRequiredContext } from '@/ui/createRequiredContext';

import type { BoatStore } from '../store';

export const [BoatStoreContext, useBoatStore] = createRequiredContext<BoatStore>('BoatStore');
