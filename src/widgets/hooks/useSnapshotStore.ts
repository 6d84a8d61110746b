import { createRequiredContext } from '@/ui/createRequiredContext';

import type { SnapshotStore } from '../store';

export const [SnapshotStoreContext, useSnapshotStore] =
  createRequiredContext<SnapshotStore>('SnapshotStore');
