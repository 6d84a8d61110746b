import type { Locale } from '@/i18n/locale';
import { addDays } from '@/time/localDate';

import type { DateSelector } from './rules/clockRules';
import type { RuleOfKind } from './rules/ruleSchema';

/** Any Monday names the weekdays, and any leap year the days of a season. */
const SAMPLE_MONDAY = '2024-01-01';
const SAMPLE_LEAP_YEAR = '2024';
const HOURS_PER_DAY = 24;

/** One line for each schedule: "15 Apr–14 Oct, Mon–Fri: 06:00–21:00". */
export function describeServiceHours(locale: Locale, rule: RuleOfKind<'serviceHours'>): string {
  const t = locale.i18n.getFixedT(null, 'access');
  const lines = rule.schedules.map((schedule) =>
    t('rule.schedule', {
      dates: describeDates(locale, schedule),
      times: schedule.hours.map((hours) => hours.join('–')).join(', '),
    }),
  );
  return [t('rule.serviceHours'), ...lines, t('rule.publicHolidays')].join('\n');
}

export function describeClockLockings(locale: Locale, rule: RuleOfKind<'clockLockings'>): string {
  const t = locale.i18n.getFixedT(null, 'access');
  const lines = rule.schedules.map((schedule) => {
    const minutes = new Set(schedule.times.map((time) => time.slice(3)));
    const isHourly = schedule.times.length === HOURS_PER_DAY && minutes.size === 1;
    const [minute] = minutes;
    const hourly = minute === '00' ? t('rule.onTheHour') : t('rule.pastTheHour', { minute });
    return t('rule.schedule', {
      dates: describeDates(locale, schedule),
      times: isHourly ? hourly : schedule.times.join(', '),
    });
  });
  return [t('rule.clockLockings'), ...lines].join('\n');
}

function describeDates(locale: Locale, { season, weekdays }: DateSelector): string {
  const { formatDate } = locale.formatter;
  const parts = [
    season?.map((monthDay) => formatDate(`${SAMPLE_LEAP_YEAR}-${monthDay}`, 'dayMonth')).join('–'),
    weekdays && describeWeekdays(locale, weekdays),
  ].filter(Boolean);
  return parts.length > 0 ? parts.join(', ') : locale.i18n.getFixedT(null, 'access')('rule.daily');
}

/** Joins consecutive days: "Mon–Thu, Sun". */
function describeWeekdays({ formatter }: Locale, weekdays: readonly number[]): string {
  const formatWeekday = (weekday: number): string =>
    formatter.formatDate(addDays(SAMPLE_MONDAY, weekday - 1), 'weekday');
  const sorted = [...weekdays].sort((a, b) => a - b);
  const runStarts = sorted.filter((weekday) => !sorted.includes(weekday - 1));
  const runEnds = sorted.filter((weekday) => !sorted.includes(weekday + 1));
  return runStarts
    .map((start, index) => [...new Set([start, runEnds[index]])].map(formatWeekday).join('–'))
    .join(', ');
}
