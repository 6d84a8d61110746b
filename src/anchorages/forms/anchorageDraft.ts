import { z } from 'zod';

import { DRAUGHT_CHOICES, type DraughtChoice } from '@/boat/boat';
import type { Position } from '@/geo/position';
import { parseDecimal } from '@/i18n/parseDecimal';

import type { Anchorage, DepthMeasurement } from '../anchorage';
import { measurementSchema, positionSchema } from '../anchorageSchema';
import type { KeelSiteInput } from '../keelSite';

/** What the editor starts from: a saved anchorage, a chart position or a quick calculation. */
export interface AnchorageDraft {
  readonly id?: string;
  readonly name?: string;
  readonly position?: Position;
  readonly referencePointId?: string;
  readonly measurement?: DepthMeasurement;
  readonly draughtChoice?: DraughtChoice;
}

export type RouteParameters = Readonly<Record<string, string | string[] | undefined>>;

export function createDraftFromAnchorage(anchorage: Anchorage): AnchorageDraft {
  const { id, name, lat, lon, referencePointId, draughtChoice } = anchorage;
  const position = { lat, lon };
  return { id, name, position, referencePointId, draughtChoice, measurement: anchorage };
}

export function encodeCalculationParameters(input: KeelSiteInput): Record<string, string> {
  return {
    point: input.referencePointId,
    source: input.depthSource,
    depth: input.measuredDepthM.toFixed(4),
    offset: input.sounderOffsetM.toFixed(4),
    measuredAt: input.measuredAt,
    draught: input.draughtChoice,
  };
}

/** A malformed part of a link is left blank. */
export function parseDraftParameters(parameters: RouteParameters): AnchorageDraft {
  const parseNumber = (name: string): number | null => parseDecimal(String(parameters[name]));
  return {
    position: positionSchema.safeParse({ lat: parseNumber('lat'), lon: parseNumber('lon') }).data,
    referencePointId: z.string().safeParse(parameters.point).data,
    measurement: measurementSchema.safeParse({
      depthSource: parameters.source,
      measuredDepthM: parseNumber('depth'),
      sounderOffsetM: parseNumber('offset'),
      measuredAt: parameters.measuredAt,
    }).data,
    draughtChoice: z.enum(DRAUGHT_CHOICES).safeParse(parameters.draught).data,
  };
}
