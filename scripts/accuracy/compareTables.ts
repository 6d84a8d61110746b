import { roundDecimal } from '@/i18n/lengthUnits';
import { listTurningPoints } from '@/tides/engine/curve';
import type { Accuracy, ErrorStatistics, ReferencePoint } from '@/tides/referencePointSchema';
import type { TideModel } from '@/tides/tideModel';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

import type { OfficialEvent, OfficialTable } from './readOfficialTables';

/** Prediction minus official table. */
interface EventError {
  readonly timeMin: number;
  readonly heightM: number | null;
}

export interface TableComparison {
  readonly table: OfficialTable;
  readonly kind: Accuracy['kind'];
  readonly errors: readonly EventError[];
}

const PAIRING_RADIUS_MS = 3 * MS_PER_HOUR;

export function compareTable(
  point: ReferencePoint,
  model: TideModel,
  table: OfficialTable,
): TableComparison {
  const isFitted = point.fittedTables.some(
    ({ sourceId, year }) => year === table.year && table.sourceIds.includes(sourceId),
  );
  const errors = table.events.flatMap((event) => computeEventError(model, event) ?? []);
  if (errors.length === 0) {
    throw new Error(`${table.fileName}: no event is within 3 hours of a tide at ${point.id}`);
  }
  return { table, kind: isFitted ? 'fitted' : 'independent', errors };
}

/** Pools one point's comparisons. Fitted tables count only where there is no independent one. */
export function computeAccuracy(comparisons: readonly TableComparison[]): Accuracy {
  const kind = comparisons.some(({ kind }) => kind === 'independent') ? 'independent' : 'fitted';
  const errors = comparisons
    .filter((comparison) => comparison.kind === kind)
    .flatMap((comparison) => comparison.errors);
  const timeErrorsMin = errors.map(({ timeMin }) => timeMin);
  const heightErrorsM = errors.flatMap(({ heightM }) => heightM ?? []);
  return {
    kind,
    eventCount: errors.length,
    timeErrorMin: computeStatistics(timeErrorsMin, 1),
    heightErrorM: heightErrorsM.length > 0 ? computeStatistics(heightErrorsM, 3) : null,
  };
}

/** Pairs `event` with the most extreme predicted turning point of its kind. Null when none. */
function computeEventError(model: TideModel, event: OfficialEvent): EventError | null {
  const sign = event.kind === 'high' ? 1 : -1;
  const [predicted] = listTurningPoints(model, {
    startMs: event.timeMs - PAIRING_RADIUS_MS,
    endMs: event.timeMs + PAIRING_RADIUS_MS,
  })
    .filter(({ kind }) => kind === event.kind)
    .sort((a, b) => sign * (b.heightM - a.heightM));
  if (!predicted) return null;
  return {
    timeMin: (predicted.timeMs - event.timeMs) / MS_PER_MINUTE,
    heightM: event.heightM === null ? null : predicted.heightM - event.heightM,
  };
}

function computeStatistics(errors: readonly number[], digitCount: number): ErrorStatistics {
  const round = (value: number): number => roundDecimal(value, digitCount, 'nearest');
  const magnitudes = errors.map(Math.abs).sort((a, b) => a - b);
  return {
    mean: round(computeMean(errors)),
    rms: round(Math.sqrt(computeMean(errors.map((error) => error ** 2)))),
    p95: round(interpolateQuantile(magnitudes, 0.95)),
    max: round(magnitudes[magnitudes.length - 1]),
  };
}

function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function interpolateQuantile(sortedValues: readonly number[], quantile: number): number {
  const position = quantile * (sortedValues.length - 1);
  const lower = sortedValues[Math.floor(position)];
  return lower + (position % 1) * (sortedValues[Math.ceil(position)] - lower);
}
