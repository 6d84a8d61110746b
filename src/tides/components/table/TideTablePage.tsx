import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { GatedContent } from '@/subscription/components/GatedContent';
import { useGated } from '@/subscription/hooks/useGated';
import { useNowMs } from '@/time/hooks/useClock';
import { addDays, getMonthStart, type LocalDate } from '@/time/localDate';
import { getLocalDate } from '@/time/zones';
import { Button } from '@/ui/components/Button';
import { PageScreen } from '@/ui/components/PageScreen';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import type { ReferencePoint } from '../../referencePointSchema';
import type { TideModel } from '../../tideModel';
import { computeTideDay } from '../../tideTable';
import { DayCurve } from './DayCurve';
import { DayStepper } from './DayStepper';
import { DaySummaryCard } from './DaySummaryCard';
import { EventTable } from './EventTable';
import { SpringNeapCard } from './SpringNeapCard';
import { SwipeArea } from './SwipeArea';
import { TideCalendar } from './TideCalendar';
import { TideTableLinks } from './TideTableLinks';

interface TideTablePageProps {
  point: ReferencePoint;
  model: TideModel;
  initialDate: LocalDate | null;
  trailing: ReactNode;
  onTitlePress(): void;
}

const VIEWS = ['day', 'month'] as const;

export function TideTablePage({
  point,
  model,
  initialDate,
  ...headerProps
}: TideTablePageProps): ReactElement {
  const { t } = useTranslation('tides');
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  const today = getLocalDate(useNowMs(), point.tz);
  // Null follows the clock, so a table left open overnight moves on to the new day.
  const [chosenDate, setChosenDate] = useState(initialDate === today ? null : initialDate);
  const date = chosenDate ?? today;
  const gatedDay = useGated(() => computeTideDay(model, point, date));
  const pageProps = { title: point.name, subtitle: t('title'), ...headerProps };
  const links = <TideTableLinks pointId={point.id} />;

  if (gatedDay.status !== 'ready') {
    return (
      <PageScreen {...pageProps} hero={<GatedContent gated={gatedDay}>{() => null}</GatedContent>}>
        {links}
      </PageScreen>
    );
  }

  const day = gatedDay.value;
  const viewControl = (
    <SegmentedControl
      options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );
  const dayHero = (
    <>
      <View style={styles.controls}>
        {viewControl}
        <DayStepper date={date} today={today} onChange={setChosenDate} />
      </View>
      <DayCurve key={date} point={point} model={model} day={day} />
    </>
  );
  return (
    <PageScreen {...pageProps} hero={view === 'day' ? dayHero : undefined}>
      {view === 'day' ? (
        <SwipeArea onStep={(direction) => setChosenDate(addDays(date, direction))}>
          <EventTable events={day.events} timeZone={point.tz} />
          <SpringNeapCard day={day} timeZone={point.tz} />
        </SwipeArea>
      ) : (
        <>
          {viewControl}
          <SwipeArea onStep={(direction) => setChosenDate(getMonthStart(date, direction))}>
            <TideCalendar
              model={model}
              timeZone={point.tz}
              date={date}
              today={today}
              onChange={setChosenDate}
            />
            <DaySummaryCard day={day} timeZone={point.tz} onPress={() => setView('day')} />
          </SwipeArea>
        </>
      )}
      {date !== today && (
        <Button
          label={t('backToToday')}
          variant="tonal"
          isCompact
          onPress={() => setChosenDate(null)}
        />
      )}
      <ExpiryNotice />
      {links}
    </PageScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
