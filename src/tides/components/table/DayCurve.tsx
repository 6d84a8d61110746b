import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { MS_PER_MINUTE } from '@/time/durations';
import { useNowMs } from '@/time/hooks/useClock';
import { containsTime } from '@/time/intervals';
import { useLayout } from '@/ui/hooks/useLayout';

import { isRisingAt, predictHeight } from '../../heights';
import type { ReferencePoint } from '../../referencePointSchema';
import type { TideModel } from '../../tideModel';
import type { TideDay } from '../../tideTable';
import { TideCurve } from '../curve/TideCurve';

interface DayCurveProps {
  point: ReferencePoint;
  model: TideModel;
  day: TideDay;
}

const CURVE_HEIGHT = 248;
/** A cursor this close to the present returns to following the clock. */
const NOW_SNAP_MS = 10 * MS_PER_MINUTE;

export function DayCurve({ point, model, day }: DayCurveProps): ReactElement {
  const { t } = useTranslation(['tides', 'common']);
  const { formatDate, formatLength, formatTime } = useFormatter();
  const { screenWidth } = useLayout();
  const nowMs = useNowMs();
  const [scrubbedMs, setScrubbedMs] = useState<number | null>(null);
  const cursorMs = scrubbedMs ?? nowMs;

  function describeCursor(): string {
    return t(isRisingAt(model, cursorMs) ? 'curve.rising' : 'curve.falling', {
      time: scrubbedMs === null ? t('common:now') : `${formatTime(cursorMs, point.tz)} ·`,
      height: formatLength(predictHeight(model, cursorMs), 'down'),
    });
  }

  return (
    <TideCurve
      width={screenWidth}
      height={CURVE_HEIGHT}
      period={day.period}
      timeZone={point.tz}
      position={point}
      model={model}
      allowance={null}
      cursor={
        containsTime(day.period, cursorMs) ? { timeMs: cursorMs, label: describeCursor() } : null
      }
      onScrub={(timeMs) => setScrubbedMs(Math.abs(timeMs - nowMs) < NOW_SNAP_MS ? null : timeMs)}
      accessibilityLabel={t('curve.label', { date: formatDate(day.date, 'long') })}
    />
  );
}
