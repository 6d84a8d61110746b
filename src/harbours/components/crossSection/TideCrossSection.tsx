import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER } from '@/ui/theme/metrics';

import { computeCrossSectionState } from '../../page/crossSectionState';
import type { HarbourContext } from '../../page/harbourContext';
import { CrossSectionFrame } from './CrossSectionFrame';
import { PassingScene } from './PassingScene';
import { WaitingScene } from './WaitingScene';

interface TideCrossSectionProps {
  readonly context: HarbourContext;
  readonly timeMs: number;
}

/** The boat and the water at `timeMs`. The boat is over the sill only while it may pass. */
export function TideCrossSection({ context, timeMs }: TideCrossSectionProps): ReactElement | null {
  const { t } = useTranslation('harbours');
  const width = useLayout().screenWidth - 2 * GUTTER;
  const state = computeCrossSectionState(context, timeMs);
  if (!state) return null;

  const { level, heightM, isRising, depthM, shortfallM, isPassing } = state;
  const { formatLength, formatTime } = context.locale.formatter;
  const { boat } = context.calculator;
  const direction = isRising ? 'rising' : 'falling';
  const title = t('section.at', { time: formatTime(timeMs, context.harbour.timeZone) });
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
      subtitle={`${t('section.tide', { height })} ${isRising ? '↑' : '↓'}`}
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
