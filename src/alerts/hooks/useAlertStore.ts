import { createRequiredContext } from '@/ui/createRequiredContext';

import type { AlertStore } from '../store';

export const [AlertStoreContext, useAlertStore] = createRequiredContext<AlertStore>('AlertStore');
