import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDraughtM } from '@/boat/boat';
import { useFormatter } from '@/i18n/hooks/useLocale';
import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { GatedContent } from '@/subscription/components/GatedContent';
import { AllowanceNotice } from '@/tides/components/AllowanceNotice';
import { useClock, useNowMs } from '@/time/hooks/useClock';
import { containsTime } from '@/time/intervals';
import { PageScreen } from '@/ui/components/PageScreen';
import { StatusView } from '@/ui/components/StatusView';

import type { Anchorage } from '../../anchorage';
import { useKeelForecast } from '../../hooks/useKeelForecast';
import { useKeelSiteContext } from '../../hooks/useKeelSiteContext';
import { useTemporaryTime } from '../../hooks/useTemporaryTime';
import { computeKeelState, getHorizon } from '../../keelForecast';
import { createAnchorageSite } from '../../keelSite';
import { isBehindDam } from '../../proposal/basins';
import { openEditor } from '../navigation';
import { AnchorageActions } from './AnchorageActions';
import { BoardRemovedNotice } from './BoardRemovedNotice';
import { CurveCard } from './CurveCard';
import { DepthOutlookSection } from './DepthOutlookSection';
import { GroundingCard } from './GroundingCard';
import { KeelHero } from './KeelHero';
import { MeasurementRow } from './MeasurementRow';
import { NeapingNotice } from './NeapingNotice';
import { PlaceSection } from './PlaceSection';

interface AnchoragePageProps {
  readonly anchorage: Anchorage;
  readonly alertButton: ReactNode;
}

/** The hero follows the curve's cursor. The cards stay on the chosen time, so nothing shifts. */
export function AnchoragePage({ anchorage, alertButton }: AnchoragePageProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const { formatExactLength } = useFormatter();
  const clock = useClock();
  const nowMs = useNowMs();
  const siteContext = useKeelSiteContext();
  const { boat, catalogue } = siteContext;
  const point = catalogue.getPoint(anchorage.referencePointId);
  const [chosenMs, setChosenMs] = useTemporaryTime();
  const [scrubbedMs, setScrubbedMs] = useTemporaryTime();
  const timeMs = chosenMs ?? nowMs;
  const gated = useKeelForecast(() => createAnchorageSite(anchorage, siteContext), timeMs);
  const forecast = gated.status === 'ready' ? gated.value : null;
  const state = forecast && computeKeelState(forecast, timeMs);
  const isScrubbed = forecast && scrubbedMs !== null && containsTime(forecast.period, scrubbedMs);
  const cursorMs = isScrubbed ? scrubbedMs : timeMs;
  const draughtChoice = boat.boardUpDraughtM === null ? 'keel' : anchorage.draughtChoice;
  const draught = formatExactLength(getDraughtM(boat, draughtChoice), 'up');

  function selectTime(selectedMs: number | null): void {
    setChosenMs(selectedMs);
    setScrubbedMs(null);
  }

  const isDammed = isBehindDam(anchorage);
  const hero =
    point && !isDammed ? (
      <GatedContent gated={gated}>
        {(value) => <KeelHero forecast={value} timeMs={cursorMs} onSelectTime={selectTime} />}
      </GatedContent>
    ) : (
      <StatusView
        icon="warning"
        tone="warning"
        title={t('state.noTideData')}
        message={t(isDammed ? 'point.behindDam' : 'detail.missingPointMessage')}
        action={{ label: t('detail.edit'), onPress: () => openEditor(anchorage.id) }}
      />
    );

  return (
    <PageScreen
      title={anchorage.name}
      subtitle={t(`detail.${draughtChoice}`, { draught })}
      trailing={<AnchorageActions anchorage={anchorage} />}
      hero={hero}
    >
      {draughtChoice !== anchorage.draughtChoice && <BoardRemovedNotice />}
      {forecast && state && (
        <>
          <NeapingNotice forecast={forecast} timeMs={timeMs} />
          <AllowanceNotice period={getHorizon(timeMs)} hasSetupLink={false} />
          <ExpiryNotice />
          <GroundingCard site={forecast.site} state={state} />
          <CurveCard
            forecast={forecast}
            position={anchorage}
            followingTouchMs={state.followingTouchMs}
            cursorMs={cursorMs}
            onScrub={setScrubbedMs}
          />
        </>
      )}
      <MeasurementRow anchorage={anchorage} timeZone={point?.tz ?? clock.getTimeZone()} />
      {forecast && (
        <>
          {chosenMs === null && alertButton}
          <DepthOutlookSection site={forecast.site} timeMs={timeMs} />
          {forecast.site.allowance === null && <AllowanceNotice period={getHorizon(timeMs)} />}
        </>
      )}
      <PlaceSection position={anchorage} point={point} />
    </PageScreen>
  );
}
