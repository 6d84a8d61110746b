import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraughtChoice } from '@/boat/boat';
import { useBoat } from '@/boat/hooks/useBoat';
import { useLocale } from '@/i18n/hooks/useLocale';
import { GatedContent } from '@/subscription/components/GatedContent';
import { useNowMs } from '@/time/hooks/useClock';
import { containsTime } from '@/time/intervals';
import { isLocalDate, type LocalDate } from '@/time/localDate';
import { getLocalDate } from '@/time/zones';
import { PageScreen } from '@/ui/components/PageScreen';
import { StatusView } from '@/ui/components/StatusView';

import type { Harbour } from '../../harbour';
import { useHarbour } from '../../hooks/useHarbours';
import type { HarbourDay } from '../../page/harbourDay';
import { describeHarbour } from '../../page/harbourText';
import { useBoatClearance } from '../../page/hooks/useBoatClearance';
import { useHarbourDay } from '../../page/hooks/useHarbourDay';
import { RequiredCrossSection } from '../crossSection/RequiredCrossSection';
import { TideCrossSection } from '../crossSection/TideCrossSection';
import { FavouriteButton } from '../FavouriteButton';
import { DayDetails } from './DayDetails';
import { HarbourFacts } from './HarbourFacts';
import { HarbourHero } from './HarbourHero';
import { HarbourNotices } from './HarbourNotices';
import { SafetyNote } from './SafetyNote';
import type { RenderWindowAction } from './WindowList';

interface HarbourScreenProps {
  readonly harbourId: string | undefined;
  /** From a link, so it may be any text. */
  readonly initialDate: string | undefined;
  readonly renderWindowAction: RenderWindowAction;
}

interface HarbourPageProps extends Omit<HarbourScreenProps, 'harbourId'> {
  readonly harbour: Harbour;
}

/** A longer name would wrap in the header. */
const MAX_TITLE_LENGTH = 24;

export function HarbourScreen({ harbourId, ...pageProps }: HarbourScreenProps): ReactElement {
  const { t } = useTranslation('harbours');
  const harbour = useHarbour(harbourId);
  if (harbour) {
    return (
      <HarbourPage
        key={`${harbour.id}:${pageProps.initialDate}`}
        harbour={harbour}
        {...pageProps}
      />
    );
  }
  return (
    <PageScreen title={t('unknown.pageTitle')}>
      <StatusView
        icon="help"
        title={t('unknown.title')}
        message={t('unknown.message')}
        action={{ label: t('unknown.search'), onPress: () => router.replace('/harbours') }}
      />
    </PageScreen>
  );
}

function HarbourPage({ harbour, initialDate, renderWindowAction }: HarbourPageProps): ReactElement {
  const { t } = useTranslation('harbours');
  const locale = useLocale();
  const { boardUpDraughtM } = useBoat();
  const today = getLocalDate(useNowMs(), harbour.timeZone);
  // Null follows the clock, so a page left open overnight moves on to the new day.
  const [selectedDate, setSelectedDate] = useState(
    initialDate !== undefined && isLocalDate(initialDate) && initialDate !== today
      ? initialDate
      : null,
  );
  const [scrubbedMs, setScrubbedMs] = useState<number | null>(null);
  const [isBoardUp, setIsBoardUp] = useState(false);
  const choice: DraughtChoice = isBoardUp && boardUpDraughtM !== null ? 'board' : 'keel';
  const clearance = useBoatClearance(choice);
  const date = selectedDate ?? today;
  const gatedDay = useHarbourDay(harbour, choice, date);
  const day = gatedDay.status === 'ready' ? gatedDay.value : null;

  function selectDate(nextDate: LocalDate): void {
    setSelectedDate(nextDate === today ? null : nextDate);
    setScrubbedMs(null);
  }

  function getCursorMs({ period, defaultCursorMs }: HarbourDay): number {
    return scrubbedMs !== null && containsTime(period, scrubbedMs) ? scrubbedMs : defaultCursorMs;
  }

  return (
    <PageScreen
      title={harbour.name.length > MAX_TITLE_LENGTH ? harbour.shortName : harbour.name}
      subtitle={
        choice === 'board'
          ? t('boardUp.subtitle', {
              draught: locale.formatter.formatExactLength(clearance.draughtM, 'up'),
            })
          : describeHarbour(locale, harbour)
      }
      trailing={<FavouriteButton harbour={harbour} background="glass" />}
      hero={
        <GatedContent gated={gatedDay}>
          {(readyDay) => (
            <HarbourHero
              day={readyDay}
              cursorMs={getCursorMs(readyDay)}
              onScrub={setScrubbedMs}
              onReset={() => selectDate(today)}
            />
          )}
        </GatedContent>
      }
    >
      <HarbourNotices harbour={harbour} date={date} day={day} />
      {day?.hasTimes ? (
        <TideCrossSection context={day.context} timeMs={getCursorMs(day)} />
      ) : (
        <RequiredCrossSection harbour={harbour} boat={clearance} date={date} />
      )}
      {!day?.hasTimes && <SafetyNote harbour={harbour} showsTimes={day !== null} />}
      {day && (
        <DayDetails
          day={day}
          today={today}
          choice={choice}
          onDateSelect={selectDate}
          onBoardUpChange={setIsBoardUp}
          renderWindowAction={renderWindowAction}
        />
      )}
      <HarbourFacts harbour={harbour} boat={clearance} date={date} showsTimes={day !== null} />
    </PageScreen>
  );
}
