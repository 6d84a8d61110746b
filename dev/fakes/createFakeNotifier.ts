import type { Clock } from '@/services/Clock';
import type { Notifier } from '@/services/Notifier';

import type { DevControl } from '../DevControl';

export function createFakeNotifier(_clock: Clock): Notifier & { controls: DevControl[] } {
  return { controls: [] };
}
