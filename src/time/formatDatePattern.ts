import moment from 'moment';
import 'moment/locale/fr';
import 'moment/locale/nl';

import { getUtcMidnightMs, type LocalDate } from './localDate';

/** `pattern` uses moment's tokens. */
export function formatDatePattern(date: LocalDate, pattern: string, language: string): string {
  return moment.utc(getUtcMidnightMs(date)).locale(language).format(pattern);
}
