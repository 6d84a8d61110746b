import type { ReactElement } from 'react';

import { AllowanceNotice } from '@/tides/components/AllowanceNotice';
import { Card } from '@/ui/components/Card';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER } from '@/ui/theme/metrics';

import { getHorizon, type KeelForecast, type KeelState } from '../../keelForecast';
import { KeelCrossSection } from '../crossSection/KeelCrossSection';
import { DepthOutlookSection } from '../detail/DepthOutlookSection';
import { GroundingCard } from '../detail/GroundingCard';
import { NeapingNotice } from '../detail/NeapingNotice';

interface CalculationResultProps {
  readonly forecast: KeelForecast;
  readonly state: KeelState;
}

export function CalculationResult({ forecast, state }: CalculationResultProps): ReactElement {
  const width = useLayout().screenWidth - 2 * GUTTER;
  const { site } = forecast;
  return (
    <>
      <Card>
        <KeelCrossSection width={width} site={site} state={state} />
      </Card>
      <NeapingNotice forecast={forecast} timeMs={state.timeMs} />
      <AllowanceNotice period={getHorizon(state.timeMs)} hasSetupLink={false} />
      <GroundingCard site={site} state={state} />
      <DepthOutlookSection site={site} timeMs={state.timeMs} />
    </>
  );
}
