import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useNowMs } from '@/time/hooks/useClock';
import { AnswerHeading } from '@/ui/drawings/AnswerHeading';
import { useLayout } from '@/ui/hooks/useLayout';

import { computeKeelState, type KeelForecast } from '../../keelForecast';
import { describeKeelState } from '../../text/keelText';
import { KeelCrossSection } from '../crossSection/KeelCrossSection';
import { TimeControls } from './TimeControls';

interface KeelHeroProps {
  readonly forecast: KeelForecast;
  readonly timeMs: number;
  /** Null means now. */
  onSelectTime(timeMs: number | null): void;
}

export function KeelHero({ forecast, timeMs, onSelectTime }: KeelHeroProps): ReactElement {
  const locale = useLocale();
  const { screenWidth } = useLayout();
  const { site } = forecast;
  const context = { timeZone: site.timeZone, nowMs: useNowMs() };
  const state = computeKeelState(forecast, timeMs);
  return (
    <>
      <AnswerHeading {...describeKeelState(locale, state, context)} />
      <View>
        <KeelCrossSection width={screenWidth} site={site} state={state} />
        <TimeControls timeMs={timeMs} timeZone={site.timeZone} onSelect={onSelectTime} />
      </View>
    </>
  );
}
