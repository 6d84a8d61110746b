import type { Locale } from '@/i18n/locale';
import type { LowWaterAllowance } from '@/tides/allowance';
import type { TideModel } from '@/tides/tideModel';

import type { AccessCalculator } from '../accessCalculator';
import type { Harbour } from '../harbour';

/** What the times and text of one harbour are computed from. It exists only while unlocked. */
export interface HarbourContext {
  readonly locale: Locale;
  readonly calculator: AccessCalculator;
  readonly harbour: Harbour;
  /** Null when no reference point is on the harbour's water. */
  readonly tide: { readonly model: TideModel; readonly allowance: LowWaterAllowance | null } | null;
}
