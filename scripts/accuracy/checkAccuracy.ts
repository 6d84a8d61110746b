import Papa from 'papaparse';

import { createTideCatalogue } from '@/tides/catalogue';
import type { ErrorStatistics, ReferencePointRecord } from '@/tides/referencePointSchema';

import { compareCoefficients, type CoefficientComparison } from './compareCoefficients';
import { compareTable, computeAccuracy, type TableComparison } from './compareTables';
import { readOfficialTables, readPublishedCoefficients } from './readOfficialTables';

interface AccuracyReport {
  /** One row for each table. */
  readonly csv: string;
  /** The records that have a table, with their new `accuracy`. */
  readonly checkedRecords: readonly ReferencePointRecord[];
  readonly coefficients: CoefficientComparison | null;
}

/** This copy of Lacanau 2021 is 32 minutes away from Shom's 2026 predictions for the same port. */
const UNRELIABLE_SOURCE_IDS = ['shom-web-lacanau'];
const STATISTICS = ['mean', 'rms', 'p95', 'max'] as const;
const CSV_HEADER = [
  ...['reference_point_id', 'file', 'check_kind', 'event_count', 'unmatched_count'],
  ...STATISTICS.map((name) => `time_${name}_min`),
  ...STATISTICS.map((name) => `height_${name}_cm`),
];

export function checkAccuracy(
  tableDirectory: string,
  records: readonly ReferencePointRecord[],
): AccuracyReport {
  const catalogue = createTideCatalogue(records);
  const comparisons = readOfficialTables(tableDirectory)
    .filter(({ sourceIds }) => !sourceIds.some((id) => UNRELIABLE_SOURCE_IDS.includes(id)))
    .map((table) => {
      const point = catalogue.getPoint(table.pointId);
      const model = catalogue.getModel(table.pointId);
      if (!point || !model) {
        throw new Error(`${table.fileName}: unknown reference_point_id "${table.pointId}"`);
      }
      return compareTable(point, model, table);
    });
  const published = readPublishedCoefficients(tableDirectory);
  const brestModel = catalogue.getModel('fr-brest');
  return {
    csv: Papa.unparse([CSV_HEADER, ...comparisons.map(createCsvRow)], { newline: '\n' }),
    checkedRecords: records.flatMap((record) => {
      const own = comparisons.filter(({ table }) => table.pointId === record.id);
      return own.length > 0 ? [{ ...record, accuracy: computeAccuracy(own) }] : [];
    }),
    coefficients:
      brestModel && published.length > 0 ? compareCoefficients(brestModel, published) : null,
  };
}

function createCsvRow(comparison: TableComparison): (string | number)[] {
  const { pointId, fileName, events } = comparison.table;
  const { kind, eventCount, timeErrorMin, heightErrorM } = computeAccuracy([comparison]);
  return [
    ...[pointId, fileName, kind, eventCount, events.length - eventCount],
    ...formatStatistics(timeErrorMin, 1),
    ...formatStatistics(heightErrorM, 100),
  ];
}

function formatStatistics(statistics: ErrorStatistics | null, scale: number): string[] {
  return STATISTICS.map((name) => (statistics ? (statistics[name] * scale).toFixed(1) : ''));
}
