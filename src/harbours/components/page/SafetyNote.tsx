import type { ReactElement } from 'react';

import { useLocale } from '@/i18n/hooks/useLocale';
import { Notice } from '@/ui/components/Notice';

import type { Harbour } from '../../harbour';

interface SafetyNoteProps {
  readonly harbour: Harbour;
  /** When false, a note that states a time is hidden with the other times. */
  readonly showsTimes: boolean;
}

const CLOCK_TIME_PATTERN = /\d:\d\d/;

export function SafetyNote({
  harbour: { note },
  showsTimes,
}: SafetyNoteProps): ReactElement | null {
  const { language } = useLocale();
  if (!note || (!showsTimes && CLOCK_TIME_PATTERN.test(note.en))) return null;
  return <Notice message={note[language]} />;
}
