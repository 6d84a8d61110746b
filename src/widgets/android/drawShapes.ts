import { getDurationMs } from '@/time/intervals';
import { getDayInterval, getLocalDate } from '@/time/zones';
import type { Colors } from '@/ui/theme/colors';

import { wrapSvg } from '../drawCurve';
import { listOpenSpans, type WidgetMessage, type WidgetRow } from '../widgetEntry';

export type IconKind = WidgetRow['phrase']['status'] | 'closing' | WidgetMessage['kind'];

export const DAY_BAR_HEIGHT = 14;

/** The library draws no React Native views, so the app's pins and icons are repeated as SVG text. */
export function drawIcon(kind: IconKind, size: number, colors: Colors): string {
  const drawStroke = (path: string, color: string, width: number): string =>
    `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
  const drawDisc = (color: string): string => `<circle r="12" fill="${color}"/>`;
  const drawBadge = (path: string): string =>
    drawDisc(colors.primaryContainer) + drawStroke(path, colors.primary, 1.2);
  const shapes: Record<IconKind, string> = {
    open: drawDisc(colors.openFill) + drawStroke('M-5.4 .4L-1.7 4.1L5.4-3.8', colors.onStatus, 2.8),
    closing: drawDisc(colors.warningText) + drawStroke('M0-6V0L4 3', colors.onStatus, 2.8),
    closed:
      `<rect x="-11" y="-11" width="22" height="22" rx="6" fill="${colors.closedText}"/>` +
      drawStroke('M-5 0H5', colors.onStatus, 2.8),
    noTimes: drawStroke('M0-6.5L6.5 0L0 6.5L-6.5 0Z', colors.textSecondary, 1.75),
    locked: drawBadge('M-3.5-1H3.5V4.5H-3.5ZM-2-1V-3A2 2 0 0 1 2-3V-1'),
    noFavourites: drawBadge(
      'M0-5.5L1.6-1.9L5.4-1.5L2.5 1.1L3.3 4.9L0 3L-3.3 4.9L-2.5 1.1L-5.4-1.5L-1.6-1.9Z',
    ),
    outdated: drawBadge('M4.5 1A4.5 4.5 0 1 1 1.5-3.5M0-5.5L2-3.5L0-1.5'),
  };
  const transform = `scale(${size / 24}) translate(12 12)`;
  return wrapSvg({ width: size, height: size }, [
    `<g transform="${transform}">${shapes[kind]}</g>`,
  ]);
}

/** The harbour's local day, with its open spans, a tick at the middle and a cursor. */
export function drawDayBar(row: WidgetRow, width: number, colors: Colors): string {
  const { timeZone } = row.harbour;
  const day = getDayInterval(getLocalDate(row.timeMs, timeZone), timeZone);
  const getX = (timeMs: number): number => (width * (timeMs - day.startMs)) / getDurationMs(day);
  const drawBar = (x: number, barWidth: number, color: string): string =>
    `<rect x="${x}" y="3.5" width="${barWidth}" height="7" rx="3.5" fill="${color}"/>`;
  return wrapSvg({ width, height: DAY_BAR_HEIGHT }, [
    drawBar(0, width, colors.surfaceVariant),
    `<path d="M${width / 2} 3.5v7" stroke="${colors.textSecondary}" opacity="0.3"/>`,
    ...listOpenSpans(row, day).map(({ startMs, endMs }) =>
      drawBar(getX(startMs), Math.max(2, getX(endMs) - getX(startMs)), colors.openFill),
    ),
    `<rect x="${getX(row.timeMs) - 2.25}" y="0" width="4.5" height="${DAY_BAR_HEIGHT}" rx="2" fill="${colors.textPrimary}" stroke="${colors.surface}" stroke-width="1.5"/>`,
  ]);
}
