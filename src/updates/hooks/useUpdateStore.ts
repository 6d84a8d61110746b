import { createRequiredContext } from '@/ui/createRequiredContext';

import type { UpdateStore } from '../store';

export const [UpdateStoreContext, useUpdateStore] =
  createRequiredContext<UpdateStore>('UpdateStore');
