import { createRequiredContext } from '@/ui/createRequiredContext';

import type { Formatter, Locale } from '../locale';
import type { LocaleStore } from '../store';

export const [LocaleStoreContext, useLocaleStore] =
  createRequiredContext<LocaleStore>('LocaleStore');

export const [LocaleContext, useLocale] = createRequiredContext<Locale>('Locale');

export function useFormatter(): Formatter {
  return useLocale().formatter;
}
