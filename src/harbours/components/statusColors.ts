import type { ColorName } from '@/ui/theme/colors';

import type { AccessState } from '../accessWindow';

export const STATUS_TEXT_COLORS = {
  open: 'openText',
  closed: 'closedText',
  noTimes: 'textSecondary',
} as const satisfies Record<AccessState['status'], ColorName>;
