import { createRequiredContext } from '@/ui/createRequiredContext';

import type { ChartStore } from '../store';

export const [ChartStoreContext, useChartStore] = createRequiredContext<ChartStore>('ChartStore');
