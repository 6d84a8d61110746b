import { createRequiredContext } from '@/ui/createRequiredContext';

import type { PassageStore } from '../store';

export const [PassageStoreContext, usePassageStore] =
  createRequiredContext<PassageStore>('PassageStore');
