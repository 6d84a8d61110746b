import { z } from 'zod';

import type { LengthRange } from '@/i18n/fieldSchemas';

export const DRAUGHT_RANGE: LengthRange = { minM: 0.3, maxM: 6 };
export const MARGIN_RANGE: LengthRange = { minM: 0, maxM: 3 };
export const DEFAULT_MARGIN_M = 0.5;

export const DRAUGHT_CHOICES = ['keel', 'board'] as const;

export type DraughtChoice = (typeof DRAUGHT_CHOICES)[number];

export interface Boat {
  readonly keelDraughtM: number;
  readonly boardUpDraughtM: number | null;
  readonly marginM: number;
}

const draughtSchema = z.number().min(DRAUGHT_RANGE.minM).max(DRAUGHT_RANGE.maxM);

export const boatSchema: z.ZodType<Boat> = z
  .object({
    keelDraughtM: draughtSchema,
    boardUpDraughtM: draughtSchema.nullable(),
    marginM: z.number().min(MARGIN_RANGE.minM).max(MARGIN_RANGE.maxM),
  })
  .refine(hasValidBoardDraught, 'boardUpDraughtM must be less than keelDraughtM');

export function hasValidBoardDraught({ keelDraughtM, boardUpDraughtM }: Boat): boolean {
  return boardUpDraughtM === null || boardUpDraughtM < keelDraughtM;
}

/** Falls back to the keel, the deeper draught, when the boat has no board-up draught. */
export function getDraughtM(boat: Boat, choice: DraughtChoice): number {
  return choice === 'board' ? (boat.boardUpDraughtM ?? boat.keelDraughtM) : boat.keelDraughtM;
}
