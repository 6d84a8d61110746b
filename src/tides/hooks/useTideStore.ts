import { createRequiredContext } from '@/ui/createRequiredContext';

import type { TideStore } from '../store';

export const [TideStoreContext, useTideStore] = createRequiredContext<TideStore>('TideStore');
