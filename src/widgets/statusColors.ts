import type { ColorName } from '@/ui/theme/colors';

import type { Phrase } from './snapshot';

export const STATUS_TEXT_COLORS = {
  open: 'openText',
  closed: 'closedText',
  noTimes: 'textSecondary',
} as const satisfies Record<Phrase['status'], ColorName>;
