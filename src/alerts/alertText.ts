import { describeWindow } from '@/harbours/accessText';
import type { Harbour } from '@/harbours/harbour';
import { describeNotice } from '@/harbours/ruleText';
import type { Locale } from '@/i18n/locale';
import { getReductionM } from '@/tides/allowance';
import { MINUTES_PER_HOUR } from '@/time/durations';
import { getLocalDate } from '@/time/zones';

import type { Alert, AlertSubject, EventKind } from './alert';
import type { AlertEvent, EventContext, EventSource } from './eventSource';

export interface AlertText {
  readonly title: string;
  readonly body: string;
}

export interface TextContext extends EventContext {
  readonly locale: Locale;
}

const END_KINDS: Partial<Record<EventKind, EventKind>> = {
  opening: 'closing',
  touch: 'refloat',
  firstDeparture: 'lastDeparture',
};

/** "09:51", "about 09:51" or "Sat 09:51", as read at `referenceMs`. */
export function describeEventTime(
  { timeMs, isApproximate }: Pick<AlertEvent, 'timeMs' | 'isApproximate'>,
  timeZone: string,
  referenceMs: number,
  locale: Locale,
): string {
  const time = locale.formatter.formatDayTime(timeMs, timeZone, referenceMs);
  return isApproximate ? locale.i18n.getFixedT(null, 'alerts')('aboutTime', { time }) : time;
}

/** "30 min" or "2 h". */
export function describeLeadTime(leadMin: number, locale: Locale): string {
  const t = locale.i18n.getFixedT(null, 'alerts');
  return leadMin % MINUTES_PER_HOUR === 0
    ? t('sheet.leadHours', { hours: leadMin / MINUTES_PER_HOUR })
    : t('sheet.leadMinutes', { minutes: leadMin });
}

/** The body gives clock times, which stay true when the notification is read late. */
export function describeEvent(
  alert: Alert,
  event: AlertEvent,
  source: EventSource,
  deliveryMs: number,
  context: TextContext,
): AlertText {
  const { locale, allowance, harboursById } = context;
  const t = locale.i18n.getFixedT(null, 'alerts');
  const time = describeEventTime(event, source.timeZone, deliveryMs, locale);
  const duration = locale.formatter.formatDuration(event.timeMs - deliveryMs);
  const reductionM = getReductionM(allowance, event.timeMs);
  const reduction = locale.formatter.formatExactLength(reductionM, 'up');
  const { subject } = alert;
  const harbour = subject.kind === 'harbour' ? harboursById.get(subject.harbourId) : undefined;
  const sentences = [
    t(`notification.body.${event.kind}`, { time }),
    describeIntervalEnd(event, source.timeZone, deliveryMs, locale),
    harbour && describeNextWindow(harbour, event, deliveryMs, context),
    harbour && describeNotice(locale, harbour),
    ...describePassageNotices(subject, context),
    reductionM > 0 && t('notification.allowance', { reduction }),
  ];
  return {
    title: t(`notification.title.${event.kind}`, { name: source.name, duration }),
    body: sentences.filter(Boolean).join(' '),
  };
}

/** Never says that the danger has passed: the event may instead have moved into the past. */
export function describeLostEvent(alert: Alert, nowMs: number, locale: Locale): AlertText {
  const t = locale.i18n.getFixedT(null, 'alerts');
  const time = locale.formatter.formatDayTime(alert.eventMs, alert.timeZone, nowMs);
  return {
    title: t('notification.lostTitle', { name: alert.subjectName }),
    body: t('notification.lostBody', { event: t(`event.${alert.eventKind}`), time }),
  };
}

/** Replaces any text delivered after the entitlement's expiry. */
export function describeLockedAlert(alert: Alert, locale: Locale): AlertText {
  const t = locale.i18n.getFixedT(null, 'alerts');
  return {
    title: t('notification.lockedTitle', { name: alert.subjectName }),
    body: t('notification.lockedBody'),
  };
}

/** Names each harbour of a passage that opens only on request. */
function describePassageNotices(
  subject: AlertSubject,
  { locale, harboursById }: TextContext,
): string[] {
  if (subject.kind !== 'passage') return [];
  const t = locale.i18n.getFixedT(null, 'alerts');
  return [subject.fromHarbourId, subject.toHarbourId].flatMap((id) => {
    const harbour = harboursById.get(id);
    const notice = harbour && describeNotice(locale, harbour);
    return notice ? t('notification.harbourNotice', { name: harbour.shortName, notice }) : [];
  });
}

/** After an event that starts an interval, says when that interval ends. */
function describeIntervalEnd(
  { kind, interval, isApproximate }: AlertEvent,
  timeZone: string,
  deliveryMs: number,
  locale: Locale,
): string | null {
  const endKind = END_KINDS[kind];
  if (endKind === undefined || interval.endMs === Infinity) return null;
  const end = { timeMs: interval.endMs, isApproximate };
  const time = describeEventTime(end, timeZone, deliveryMs, locale);
  return locale.i18n.getFixedT(null, 'alerts')(`notification.body.${endKind}`, { time });
}

/** After a closing or a locking, says when the next chance is. */
function describeNextWindow(
  harbour: Harbour,
  event: AlertEvent,
  deliveryMs: number,
  { locale, calculator }: TextContext,
): string | null {
  const state = calculator.getState(harbour, event.timeMs);
  if (state.status !== 'closed' || state.nextWindow === null) return null;
  const { nextWindow } = state;
  const nextDate = getLocalDate(nextWindow.startMs, harbour.timeZone);
  const times = describeWindow(locale, harbour, nextWindow, nextWindow.startMs);
  const window =
    nextDate === getLocalDate(deliveryMs, harbour.timeZone)
      ? times
      : `${locale.formatter.formatDate(nextDate, 'short')}, ${times}`;
  return locale.i18n.getFixedT(null, 'alerts')('notification.nextWindow', { window });
}
