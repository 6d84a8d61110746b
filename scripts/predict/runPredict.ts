import { DRAUGHT_RANGE, MARGIN_RANGE } from '@/boat/boat';
import { createAccessCalculator } from '@/harbours/accessCalculator';
import { isOverDraughtLimit } from '@/harbours/dayAccess';
import { roundDecimal } from '@/i18n/lengthUnits';
import { createTideCatalogue, type TideCatalogue } from '@/tides/catalogue';
import { computeCoefficient } from '@/tides/coefficient';
import { findTideExtremes } from '@/tides/extremes';
import { roundToMinute } from '@/time/durations';
import { getDayInterval } from '@/time/zones';

import { loadHarbours } from '../data/loadHarbours';
import { readReferencePoints } from '../data/readReferencePoints';
import { parseDate, parseDayCount, parseLengthM, readArguments, USAGE } from './arguments';

interface PredictOutput {
  readonly csv: string;
  /** Why the table is empty, for stderr. */
  readonly warning?: string;
}

type Cell = string | number | boolean | null;

/** Throws an error that names the unknown id or the invalid argument. */
export function runPredict([subcommand, ...args]: readonly string[]): PredictOutput {
  switch (subcommand) {
    case 'tides':
      return listTides(args);
    case 'windows':
      return listWindows(args);
    case 'harbours':
      return listHarbourCoverage(args);
    default:
      throw new Error(subcommand ? `Unknown subcommand "${subcommand}"\n${USAGE}` : USAGE);
  }
}

function listTides(args: readonly string[]): PredictOutput {
  const { referencePointId, date, days } = readArguments(
    args,
    ['referencePointId', 'date'],
    ['days'],
  );
  const [firstDate, dayCount] = [parseDate(date), parseDayCount(days)];
  const catalogue = loadCatalogue();
  const point = catalogue.getPoint(referencePointId);
  const model = catalogue.getModel(referencePointId);
  if (!point || !model) throw new Error(`Unknown referencePointId "${referencePointId}"`);
  const rows = findTideExtremes(model, getDayInterval(firstDate, point.tz, dayCount)).map(
    (extreme) => [
      formatUtc(roundToMinute(extreme.timeMs)),
      extreme.kind === 'high' ? 'HW' : 'LW',
      roundDecimal(extreme.heightM, 2, 'nearest').toFixed(2),
      extreme.kind === 'high' ? computeCoefficient(extreme) : null,
    ],
  );
  return { csv: formatCsv('time_utc,kind,height_m,coefficient', rows) };
}

function listWindows(args: readonly string[]): PredictOutput {
  const values = readArguments(args, ['harbourId', 'date'], ['draught', 'margin', 'days']);
  const [firstDate, dayCount] = [parseDate(values.date), parseDayCount(values.days)];
  const boat = {
    draughtM: parseLengthM('draught', values.draught, DRAUGHT_RANGE),
    marginM: parseLengthM('margin', values.margin, MARGIN_RANGE),
  };
  const catalogue = loadCatalogue();
  const harbour = loadHarbours(catalogue).find(({ id }) => id === values.harbourId);
  if (!harbour) throw new Error(`Unknown harbourId "${values.harbourId}"`);
  const rows = createAccessCalculator({ boat, catalogue, allowance: null })
    .findAccessWindows(harbour, getDayInterval(firstDate, harbour.timeZone, dayCount))
    .map(({ startMs, endMs, basis }) => [formatUtc(startMs), formatUtc(endMs), basis]);
  const csv = formatCsv('open_utc,close_utc,basis', rows);
  if (isOverDraughtLimit(harbour, boat)) {
    return { csv, warning: `${harbour.id}: --draught exceeds maxDraughtM ${harbour.maxDraughtM}` };
  }
  if (harbour.noTimesReason && rows.length === 0) {
    return { csv, warning: `${harbour.id}: no times (${harbour.noTimesReason})` };
  }
  return { csv };
}

function listHarbourCoverage(args: readonly string[]): PredictOutput {
  readArguments(args, [], []);
  const rows = loadHarbours(loadCatalogue()).map((harbour) => [
    harbour.id,
    harbour.region,
    harbour.type,
    harbour.referencePointId,
    harbour.noTimesReason === null || harbour.calendar !== null,
    harbour.phone !== undefined,
  ]);
  return { csv: formatCsv('id,region,type,reference_point_id,has_times,has_phone', rows) };
}

function loadCatalogue(): TideCatalogue {
  return createTideCatalogue(readReferencePoints());
}

/** Empty for the unbounded end of a window. */
function formatUtc(timeMs: number): string {
  return Number.isFinite(timeMs) ? new Date(timeMs).toISOString().replace('.000', '') : '';
}

/** No cell needs quoting: the schemas restrict ids to letters, digits and hyphens. */
function formatCsv(header: string, rows: readonly (readonly Cell[])[]): string {
  return [header, ...rows.map((row) => row.join(','))].join('\n');
}
