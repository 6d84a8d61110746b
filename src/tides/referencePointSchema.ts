import { z } from 'zod';

import { REGIONS } from '@/geo/regions';
import { isTimeZone } from '@/time/zones';

import { CONSTITUENT_COUNT, NODAL_PROFILES } from './engine/constituents';

const DERIVATION_METHODS = [
  'gauge',
  'gauge_calibrated',
  'secondary',
  'secondary_without_et',
  'secondary_time_fitted',
  'interpolated',
  'secondary_from_published_extremes',
] as const;

const CAVEATS = ['river_flow', 'flat_extremes', 'old_record', 'unofficial_datum'] as const;

/** Prediction minus official table. `p95` and `max` are of the absolute difference. */
const errorStatisticsSchema = z.strictObject({
  mean: z.number(),
  rms: z.number().nonnegative(),
  p95: z.number().nonnegative(),
  max: z.number().nonnegative(),
});

const accuracySchema = z.strictObject({
  /** `fitted` when the point was adjusted to the table that it is compared with. */
  kind: z.enum(['independent', 'fitted']),
  eventCount: z.int().positive(),
  timeErrorMin: errorStatisticsSchema,
  /** Null when the official tables have no heights above chart datum. */
  heightErrorM: errorStatisticsSchema.nullable(),
});

export const referencePointSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  name: z.string().min(1),
  region: z.enum(REGIONS),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  tz: z.string().refine(isTimeZone, 'Expected an IANA time zone'),
  method: z.enum(DERIVATION_METHODS),
  sourceGauges: z.array(z.string().min(1)),
  /** Source ids of the official tables that the constants were fitted to, with the year. */
  fittedTables: z.array(z.strictObject({ sourceId: z.string().min(1), year: z.int() })),
  caveats: z.array(z.enum(CAVEATS)),
  accuracy: accuracySchema.nullable(),
  /** Mean level above chart datum. */
  z0M: z.number().min(0).max(10),
  z0Source: z.string().min(1),
  /** Height of the Dutch land datum (NAP) above chart datum. */
  napAboveDatumM: z.number().optional(),
  nodalProfile: z.enum(NODAL_PROFILES),
  /** Both arrays follow the order of data/constituents.json. */
  amplitudesM: z.array(z.number().min(0).max(10)).length(CONSTITUENT_COUNT),
  /** Greenwich phase lags, UTC. */
  phasesDeg: z.array(z.number().min(0).max(360)).length(CONSTITUENT_COUNT),
});

export type ReferencePointRecord = z.infer<typeof referencePointSchema>;

/** A record without its harmonic constants, which only the engine reads. */
export type ReferencePoint = Omit<ReferencePointRecord, 'amplitudesM' | 'phasesDeg'>;

export type Accuracy = z.infer<typeof accuracySchema>;
export type ErrorStatistics = z.infer<typeof errorStatisticsSchema>;
