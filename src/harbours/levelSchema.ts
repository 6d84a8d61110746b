import { z } from 'zod';

export const LEVEL_RANGE = { minM: -25, maxM: 15 } as const;

/** A height above its datum. The datum has no default: NAP read as chart datum is metres wrong. */
export const levelSchema = z.strictObject({
  heightM: z.number().min(LEVEL_RANGE.minM).max(LEVEL_RANGE.maxM),
  datum: z.enum(['CD', 'NAP', 'TAW']),
});

export type Level = z.infer<typeof levelSchema>;
