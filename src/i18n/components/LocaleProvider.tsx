import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LocaleContext } from '../hooks/useLocale';
import type { Locale } from '../locale';

interface LocaleProviderProps {
  locale: Locale;
  children: ReactNode;
}

export function LocaleProvider({ locale, children }: LocaleProviderProps): ReactElement {
  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={locale.i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}
