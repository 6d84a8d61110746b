import { readdirSync } from 'node:fs';
import path from 'node:path';
import moment from 'moment';
import { z } from 'zod';

import { parseDecimal } from '@/i18n/parseDecimal';
import type { ExtremeKind } from '@/tides/extremes';
import { getUtcDate, type LocalDate } from '@/time/localDate';

import { readCsvTable } from './readCsvTable';

export interface OfficialEvent {
  readonly timeMs: number;
  readonly kind: ExtremeKind;
  /** Null where the table has no height above chart datum. */
  readonly heightM: number | null;
}

export interface OfficialTable {
  readonly fileName: string;
  readonly pointId: string;
  readonly year: number;
  readonly sourceIds: readonly string[];
  readonly events: readonly OfficialEvent[];
}

export interface PublishedCoefficient {
  readonly date: LocalDate;
  readonly coefficient: number;
}

const CHART_DATUMS = ['chart_datum', 'lat'];
const MAX_HEIGHT_M = 20;
/** Year first only: 01/02/2026 could be January or February. */
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const TIME_PATTERN = /^\d{4}-\d{2}-\d{2}[T ]\d{2}:\d{2}/;

/** Outputs Unix milliseconds. A time without an offset is UTC. */
function createTimeSchema(pattern: RegExp, example: string): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => {
      const isoText = text
        .toUpperCase()
        .replaceAll('/', '-')
        .replace(/ ?UTC$/, '');
      return pattern.test(isoText) ? moment.utc(isoText, moment.ISO_8601, true).valueOf() : null;
    })
    .pipe(z.number(`expected the form ${example}`));
}

const numberSchema = z.string().transform(parseDecimal).pipe(z.number('expected a number'));

const indexRowSchema = z.object({
  file: z.string().regex(/^[^/\\]+$/, 'expected the name of a file in the same directory'),
  year: numberSchema,
  reference_point_id: z.string().toLowerCase(),
  datum: z
    .string()
    .transform((text) => text.toLowerCase().replace(' ', '_'))
    .pipe(
      z.enum([...CHART_DATUMS, 'nap', 'taw', ''], 'expected chart_datum, LAT, NAP, TAW or none'),
    ),
  // Without its source, a fitted table would pass for an independent one.
  source_ids: z.string().toLowerCase().min(1, 'expected a source id'),
});

const eventRowSchema = z.object({
  time_utc: createTimeSchema(TIME_PATTERN, '2026-03-11T04:25:00Z'),
  kind: z
    .string()
    .toUpperCase()
    .pipe(z.enum(['HW', 'LW'], 'expected HW or LW')),
  height_m: z
    .string()
    .transform((text) => (text === '' ? null : text))
    .pipe(
      numberSchema
        .refine((heightM) => Math.abs(heightM) <= MAX_HEIGHT_M, 'expected a height in metres')
        .nullable(),
    ),
});

const coefficientRowSchema = z.object({
  local_date: createTimeSchema(DATE_PATTERN, '2026-03-11'),
  coefficient: numberSchema,
});

/** Reads the tables that `index.csv` in `directory` assigns to a reference point. */
export function readOfficialTables(directory: string): OfficialTable[] {
  return readCsvTable(path.join(directory, 'index.csv'), indexRowSchema)
    .filter((row) => row.reference_point_id !== '')
    .map((row) => ({
      fileName: row.file,
      pointId: row.reference_point_id,
      year: row.year,
      sourceIds: row.source_ids.split(/\s+/),
      events: readEvents(path.join(directory, row.file), CHART_DATUMS.includes(row.datum)),
    }));
}

/** Reads every `coefficients-*.csv` in `directory`: one row for each high water at Brest. */
export function readPublishedCoefficients(directory: string): PublishedCoefficient[] {
  return readdirSync(directory)
    .filter((fileName) => /^coefficients-.*\.csv$/i.test(fileName))
    .flatMap((fileName) => readCsvTable(path.join(directory, fileName), coefficientRowSchema))
    .map((row) => ({ date: getUtcDate(row.local_date), coefficient: row.coefficient }));
}

function readEvents(filePath: string, isOnChartDatum: boolean): OfficialEvent[] {
  const rows = readCsvTable(filePath, eventRowSchema);
  // A repeated row would count twice.
  const rowsByTime = new Map(rows.map((row) => [row.time_utc, row]));
  return [...rowsByTime.values()].map((row) => ({
    timeMs: row.time_utc,
    kind: row.kind === 'HW' ? 'high' : 'low',
    heightM: isOnChartDatum ? row.height_m : null,
  }));
}
