import type { DraughtChoice } from '@/boat/boat';
import type { Position } from '@/geo/position';

/** The level from which a sounding was read. */
export const SOUNDING_SOURCES = ['surface', 'transducer', 'keel'] as const;
export const CHART_SOURCES = ['chartedDepth', 'dryingHeight'] as const;
export const DEPTH_SOURCES = [...SOUNDING_SOURCES, ...CHART_SOURCES] as const;

export type DepthSource = (typeof DEPTH_SOURCES)[number];

export const MAX_NAME_LENGTH = 40;
export const DEPTH_RANGE = { minM: 0, maxM: 100 } as const;
export const SOUNDER_OFFSET_RANGE = { minM: 0, maxM: 6 } as const;

export interface DepthMeasurement {
  readonly depthSource: DepthSource;
  /** The figure on the sounder, the lead line or the chart. */
  readonly measuredDepthM: number;
  /** Depth of the sounder's zero below the surface. 0 for the other sources. */
  readonly sounderOffsetM: number;
  /** ISO 8601 UTC. */
  readonly measuredAt: string;
}

/** What the user enters. */
export interface AnchorageInput extends Position, DepthMeasurement {
  readonly name: string;
  readonly referencePointId: string;
  readonly draughtChoice: DraughtChoice;
}

export interface Anchorage extends AnchorageInput {
  readonly id: string;
  /** As derived at the last save. Forecasts derive it again from the current tide data. */
  readonly bottomBelowDatumM: number;
  readonly createdAt: string;
  readonly updatedAt: string;
  readonly deleted: false;
}

/** Keeps no name or position, so that a deleted anchorage leaves neither in the cloud. */
interface Tombstone {
  readonly id: string;
  readonly updatedAt: string;
  readonly deleted: true;
}

export type AnchorageRecord = Anchorage | Tombstone;

export function isSounding(source: DepthSource): boolean {
  return SOUNDING_SOURCES.some((soundingSource) => soundingSource === source);
}

export function hasSounderOffset(source: DepthSource): boolean {
  return source === 'transducer' || source === 'keel';
}

/** Composes accents and collapses white space, so that names that look alike are equal. */
export function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ');
}

export function isSameName(first: string, second: string): boolean {
  return normalizeName(first).toLowerCase() === normalizeName(second).toLowerCase();
}
