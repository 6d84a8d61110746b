import { z } from 'zod';

/** A height above its datum. The datum has no default: NAP read as chart datum is metres wrong. */
export const levelSchema = z.strictObject({
  heightM: z.number().min(-25).max(15),
  datum: z.enum(['CD', 'NAP', 'TAW']),
});

export type Level = z.infer<typeof levelSchema>;
