import { createRequiredContext } from '@/ui/createRequiredContext';

import type { AnchorageStore } from '../store';

export const [AnchorageStoreContext, useAnchorageStore] =
  createRequiredContext<AnchorageStore>('AnchorageStore');
