import type { ReactElement } from 'react';

import type { Harbour } from '@/harbours/harbour';
import { useLocale } from '@/i18n/hooks/useLocale';
import { Notice } from '@/ui/components/Notice';

/** The safety notes of the harbour pages. */
export function HarbourNotes({ harbours }: { harbours: readonly Harbour[] }): ReactElement {
  const { language } = useLocale();
  return (
    <>
      {harbours.map(
        ({ id, note, shortName }) =>
          note && <Notice key={id} title={shortName} message={note[language]} />,
      )}
    </>
  );
}
