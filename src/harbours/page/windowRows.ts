import { findReducedHeightRange, predictReducedHeight } from '@/tides/allowance';
import { MS_PER_DAY } from '@/time/durations';
import { containsTime, getDurationMs, hasOverlap, type Interval } from '@/time/intervals';
import { getLocalDate } from '@/time/zones';

import { capitalize, describeWindow } from '../accessText';
import type { AccessWindow } from '../accessWindow';
import { needsBooking } from '../harbour';
import type { HarbourContext } from './harbourContext';
import { joinPhrases } from './harbourText';

export interface WindowRow {
  readonly window: AccessWindow;
  /** `impassable` is an opening of the lock or gate that this boat cannot use. */
  readonly phase: 'ended' | 'current' | 'upcoming' | 'impassable';
  /** True for the current window, unless it is a locking or must be booked. */
  readonly isOpenNow: boolean;
  readonly title: string;
  readonly subtitle: string;
  /** The lock's or gate's own times, where the boat's window is shorter. */
  readonly openingText: string | null;
}

const RANGE_SEPARATOR = ' – ';
/** A longer list, such as hourly lockings, omits the rows that have ended. */
const MAX_FULL_ROW_COUNT = 6;

/** One row per window of the boat, and one per opening that contains none, in time order. */
export function buildWindowRows(
  context: HarbourContext,
  period: Interval,
  nowMs: number,
): WindowRow[] {
  const { locale, calculator, harbour } = context;
  const t = locale.i18n.getFixedT(null, 'harbours');
  const windows = calculator.findAccessWindows(harbour, period);
  const openings = calculator.findOpeningWindows(harbour, period);
  const describe = (window: AccessWindow, separator?: string): string =>
    describeWindow(locale, harbour, window, period.startMs, separator);
  const opensUnbooked = !needsBooking(harbour, getLocalDate(nowMs, harbour.timeZone));
  const openingKind = harbour.type === 'lock' || harbour.type === 'gate' ? harbour.type : 'harbour';

  const boatRows = windows.map((window): WindowRow => {
    const opening = openings.find((candidate) => hasOverlap(candidate, window));
    return {
      window,
      phase: getPhase(window, nowMs),
      isOpenNow: opensUnbooked && containsTime(window, nowMs) && !window.isLocking,
      title: capitalize(describe(window, RANGE_SEPARATOR)),
      subtitle: describeExtent(context, window, period),
      openingText:
        opening && window.isDepthLimited
          ? t(`windows.opening.${openingKind}`, { times: describe(opening) })
          : null,
    };
  });
  const impassableRows = openings
    .filter(
      (opening) => calculator.findAccessWindows(harbour, clipToDays(opening, period)).length === 0,
    )
    .map((opening): WindowRow => ({
      window: opening,
      phase: 'impassable',
      isOpenNow: false,
      title: capitalize(describe(opening, RANGE_SEPARATOR)),
      subtitle: t('windows.impassable'),
      openingText: null,
    }));
  const rows = [...boatRows, ...impassableRows].sort((a, b) => a.window.startMs - b.window.startMs);
  const remainingRows = rows.filter(({ window }) => window.endMs > nowMs);
  return rows.length > MAX_FULL_ROW_COUNT && remainingRows.length > 0 ? remainingRows : rows;
}

function getPhase(window: Interval, nowMs: number): WindowRow['phase'] {
  if (containsTime(window, nowMs)) return 'current';
  return nowMs < window.startMs ? 'upcoming' : 'ended';
}

/** "5 h 04 · up to 5.2 m over the sill", or the depth at the moment of a locking. */
function describeExtent(
  { locale: { i18n, formatter }, harbour, tide }: HarbourContext,
  window: AccessWindow,
  period: Interval,
): string {
  const t = i18n.getFixedT(null, 'harbours');
  const durationMs = getDurationMs(window);
  const hasDuration = !window.isLocking && Number.isFinite(durationMs);
  const duration = hasDuration && formatter.formatDuration(durationMs);
  if (!harbour.governingLevel || !tide) return joinPhrases([duration]);
  const { kind, levelM } = harbour.governingLevel;
  const level = t(`overLevel.${kind}`);
  const formatDepth = (heightM: number): string => formatter.formatLength(heightM - levelM, 'down');
  if (window.isLocking) {
    return `${formatDepth(predictReducedHeight(tide.model, window.endMs, tide.allowance))} ${level}`;
  }
  const range = findReducedHeightRange(tide.model, clipToDays(window, period), tide.allowance);
  const peakDepth = t('windows.peakDepth', { depth: formatDepth(range.maxHeightM), level });
  return capitalize(joinPhrases([duration, peakDepth]));
}

/** A window of several days, or with no end, is reduced to the part inside `period`. */
function clipToDays(window: Interval, period: Interval): Interval {
  if (getDurationMs(window) <= MS_PER_DAY) return window;
  return {
    startMs: Math.max(window.startMs, period.startMs),
    endMs: Math.min(window.endMs, period.endMs),
  };
}
