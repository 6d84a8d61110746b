import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraughtChoice } from '@/boat/boat';
import { useBoat } from '@/boat/hooks/useBoat';
import { useFormatter } from '@/i18n/hooks/useLocale';
import type { LocalDate } from '@/time/localDate';
import { Section } from '@/ui/components/Section';
import { SwitchRow } from '@/ui/components/SwitchRow';

import type { HarbourDay } from '../../page/harbourDay';
import { DayStrip } from './DayStrip';
import { SafetyNote } from './SafetyNote';
import { WeekCard } from './WeekCard';
import { WindowList, type RenderWindowAction } from './WindowList';

interface DayDetailsProps {
  readonly day: HarbourDay;
  readonly today: LocalDate;
  readonly choice: DraughtChoice;
  readonly onDateSelect: (date: LocalDate) => void;
  readonly onBoardUpChange: (isBoardUp: boolean) => void;
  readonly renderWindowAction: RenderWindowAction;
}

export function DayDetails({
  day,
  today,
  choice,
  onDateSelect,
  onBoardUpChange,
  renderWindowAction,
}: DayDetailsProps): ReactElement {
  const { t } = useTranslation('harbours');
  const { formatExactLength } = useFormatter();
  const { boardUpDraughtM } = useBoat();
  const { context, weekRows, hasTimes } = day;
  const { harbour, tide } = context;
  const hasWeekTimes = weekRows.some((row) => row.windows !== null);
  const hasAnyTimes = hasWeekTimes || harbour.calendar !== null;
  const dependsOnDraught = harbour.governingLevel !== null || harbour.maxDraughtM !== undefined;
  return (
    <>
      {(tide !== null || hasAnyTimes) && (
        <DayStrip context={context} date={day.date} today={today} onSelect={onDateSelect} />
      )}
      {/* Alerts use the keel draught, so a board-up window has no bell. */}
      {hasTimes && (
        <WindowList day={day} renderAction={choice === 'keel' ? renderWindowAction : null} />
      )}
      {hasTimes && <SafetyNote harbour={harbour} showsTimes />}
      {boardUpDraughtM !== null && hasAnyTimes && dependsOnDraught && (
        <Section>
          <SwitchRow
            title={t('boardUp.title')}
            subtitle={t('boardUp.detail', { draught: formatExactLength(boardUpDraughtM, 'up') })}
            isProminent
            value={choice === 'board'}
            onChange={onBoardUpChange}
          />
        </Section>
      )}
      {hasWeekTimes && <WeekCard rows={weekRows} selectedDate={day.date} today={today} />}
    </>
  );
}
