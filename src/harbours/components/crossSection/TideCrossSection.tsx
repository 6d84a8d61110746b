import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { predictReducedHeight } from '@/tides/allowance';
import { findTideState } from '@/tides/extremes';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER } from '@/ui/theme/metrics';

import type { HarbourContext } from '../../page/harbourContext';
import { CrossSectionFrame } from './CrossSectionFrame';
import { PassingScene } from './PassingScene';
import { WaitingScene } from './WaitingScene';

interface TideCrossSectionProps {
  readonly context: HarbourContext;
  readonly timeMs: number;
}

/** Windows are rounded inward, so the minute before one can lack less than this. */
const MIN_SHORTFALL_M = 0.01;

/** The boat and the water at `timeMs`. The boat is over the sill only while it may pass. */
export function TideCrossSection({ context, timeMs }: TideCrossSectionProps): ReactElement | null {
  const { t } = useTranslation('harbours');
  const width = useLayout().screenWidth - 2 * GUTTER;
  const { locale, calculator, harbour, tide } = context;
  const level = harbour.governingLevel;
  if (!level || !tide) return null;

  const { formatLength, formatTime } = locale.formatter;
  const { boat } = calculator;
  const state = calculator.getState(harbour, timeMs);
  const heightM = predictReducedHeight(tide.model, timeMs, tide.allowance);
  const depthM = heightM - level.levelM;
  const missingM = boat.draughtM + boat.marginM - depthM;
  const isShort = missingM > 0 || (state.status === 'closed' && state.reason === 'depth');
  const shortfallM = isShort ? Math.max(missingM, MIN_SHORTFALL_M) : null;
  const isPassing = state.status === 'open' && !isShort;
  const direction = findTideState(tide.model, timeMs).isRising ? 'rising' : 'falling';
  const title = t('section.at', { time: formatTime(timeMs, harbour.timeZone) });
  const height = formatLength(heightM, 'down');

  const blockedText =
    shortfallM === null
      ? t('section.spoken.barred')
      : t('section.spoken.short', { shortfall: formatLength(shortfallM, 'up') });
  const outcomeText = isPassing
    ? t('section.spoken.clear', { clearance: formatLength(depthM - boat.draughtM, 'down') })
    : blockedText;
  return (
    <CrossSectionFrame
      width={width}
      title={title}
      subtitle={`${t('section.tide', { height })} ${direction === 'rising' ? '↑' : '↓'}`}
      accessibilityLabel={`${title}. ${t(`section.spoken.${direction}`, { height })} ${outcomeText}`}
    >
      {isPassing ? (
        <PassingScene width={width} boat={boat} level={level} depthM={depthM} />
      ) : (
        <WaitingScene
          width={width}
          boat={boat}
          level={level}
          depthM={depthM}
          shortfallM={shortfallM}
        />
      )}
    </CrossSectionFrame>
  );
}
