import type { Clock } from '@/services/Clock';
import type { Billing } from '@/services/Billing';

import type { DevControl } from '../DevControl';

export function createFakeBilling(_clock: Clock): Billing & { controls: DevControl[] } {
  return { controls: [] };
}
