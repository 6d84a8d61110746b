import { createRequiredContext } from '@/ui/createRequiredContext';

import type { HarbourStore } from '../store';

export const [HarbourStoreContext, useHarbourStore] =
  createRequiredContext<HarbourStore>('HarbourStore');
