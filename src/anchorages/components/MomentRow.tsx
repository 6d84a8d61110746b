import { useState, type ReactElement } from 'react';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useNowMs } from '@/time/hooks/useClock';
import { ListRow } from '@/ui/components/ListRow';

import { describeMomentHeading } from '../text/momentText';
import { DateTimeSheet } from './DateTimeSheet';
import { RowError } from './RowError';

interface MomentRowProps {
  readonly label: string;
  readonly timeMs: number;
  readonly timeZone: string;
  readonly error?: string;
  /** Null means now. */
  onChange(timeMs: number | null): void;
}

/** A form row that opens the date and time picker. */
export function MomentRow({
  label,
  timeMs,
  timeZone,
  error,
  onChange,
}: MomentRowProps): ReactElement {
  const locale = useLocale();
  const nowMs = useNowMs();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        isProminent
        title={label}
        value={describeMomentHeading(locale, timeMs, { timeZone, nowMs })}
        valueColor="primary"
        onPress={() => setIsPickerOpen(true)}
      />
      <RowError message={error} />
      {isPickerOpen && (
        <DateTimeSheet
          timeMs={timeMs}
          timeZone={timeZone}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
