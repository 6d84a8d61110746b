import type { Clock } from '@/services/Clock';
import type { CloudStore } from '@/services/CloudStore';

import type { DevControl } from '../DevControl';

export function createFakeCloudStore(_clock: Clock): CloudStore & { controls: DevControl[] } {
  return { controls: [] };
}
