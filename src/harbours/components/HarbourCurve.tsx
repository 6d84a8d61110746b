import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { predictReducedHeight } from '@/tides/allowance';
import type { CurveAccess } from '@/tides/components/curve/curveTypes';
import { TideCurve } from '@/tides/components/curve/TideCurve';
import { useNowMs } from '@/time/hooks/useClock';
import type { Interval } from '@/time/intervals';
import type { LocalDate } from '@/time/localDate';
import { getDayInterval } from '@/time/zones';

import { buildCurveAccess } from './curveAccess';
import type { HarbourContext } from '../page/harbourContext';
import { joinPhrases } from '../page/harbourText';
import { describeDayWindows } from '../page/weekRows';

interface HarbourCurveProps {
  readonly context: HarbourContext;
  readonly date: LocalDate;
  readonly width: number;
  readonly height?: number;
  readonly cursorMs: number;
  readonly onScrub?: (timeMs: number) => void;
}

interface CurveContent {
  readonly period: Interval;
  readonly access: CurveAccess | undefined;
  readonly accessibilityLabel: string;
}

/** Draws nothing for a harbour that has no reference point. */
export function HarbourCurve({
  context,
  date,
  width,
  height,
  cursorMs,
  onScrub,
}: HarbourCurveProps): ReactElement | null {
  const { t } = useTranslation('harbours');
  const nowMs = useNowMs();
  const { period, access, accessibilityLabel } = useCurveContent(context, date);
  const { locale, harbour, tide } = context;
  if (!tide) return null;
  const time = locale.formatter.formatTime(cursorMs, harbour.timeZone);
  // Where no cross-section follows the cursor, the capsule states the height.
  const hasCrossSection = access !== undefined && harbour.governingLevel !== null;
  const label = joinPhrases([
    cursorMs === nowMs ? t('curve.now', { time }) : time,
    !hasCrossSection &&
      locale.formatter.formatLength(
        predictReducedHeight(tide.model, cursorMs, tide.allowance),
        'down',
      ),
  ]);
  return (
    <TideCurve
      width={width}
      height={height}
      period={period}
      timeZone={harbour.timeZone}
      position={harbour}
      model={tide.model}
      allowance={tide.allowance}
      access={access}
      hasHeightLabels
      cursor={{ timeMs: cursorMs, label }}
      onScrub={onScrub}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

/** A hook of its own, so that its result keeps its identity while the cursor moves. */
function useCurveContent(context: HarbourContext, date: LocalDate): CurveContent {
  const { t } = useTranslation('harbours');
  const { locale, harbour } = context;
  const period = getDayInterval(date, harbour.timeZone);
  const accessibilityLabel = t('curve.label', {
    date: locale.formatter.formatDate(date, 'long'),
    windows: describeDayWindows(context, date),
  });
  return { period, access: buildCurveAccess(context, date), accessibilityLabel };
}
