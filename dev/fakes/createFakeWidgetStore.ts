import type { Clock } from '@/services/Clock';
import type { WidgetStore } from '@/services/WidgetStore';

import type { DevControl } from '../DevControl';

export function createFakeWidgetStore(_clock: Clock): WidgetStore & { controls: DevControl[] } {
  return { controls: [] };
}
