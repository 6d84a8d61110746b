import type { Rounding } from '@/i18n/lengthUnits';
import type { Locale } from '@/i18n/locale';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

import type { Harbour } from './harbour';
import type { Level } from './levelSchema';
import type { Rule, RuleOfKind } from './rules/ruleSchema';
import { describeClockLockings, describeServiceHours } from './scheduleText';

export type GetPointName = (pointId: string) => string | undefined;

/** The harbour's rules and limits in the skipper's words. An entry may hold several lines. */
export function describeRules(
  locale: Locale,
  harbour: Harbour,
  getPointName: GetPointName,
): string[] {
  const t = locale.i18n.getFixedT(null, 'access');
  const { formatExactLength } = locale.formatter;
  const { maxDraughtM, rules } = harbour;
  const sentences = rules.map((rule) => describeRule(locale, rule, getPointName));
  const notice = describeNotice(locale, harbour);
  if (notice !== null) sentences.push(notice);
  if (maxDraughtM !== undefined) {
    sentences.push(t('rule.maxDraught', { limit: formatExactLength(maxDraughtM, 'down') }));
  }
  return sentences;
}

/** "Ask at least 48 h ahead." Null when the harbour needs no request. */
export function describeNotice(locale: Locale, { noticeHours }: Harbour): string | null {
  const t = locale.i18n.getFixedT(null, 'access');
  if (noticeHours === undefined) return null;
  if (noticeHours === 0) return t('rule.onRequest');
  return t('rule.notice', { duration: describeMinutes(locale, noticeHours * MINUTES_PER_HOUR) });
}

/** "5.5 m" above chart datum, otherwise with its datum: "NAP −3.5 m". */
export function describeLevel(locale: Locale, level: Level, rounding: Rounding = 'up'): string {
  const length = locale.formatter.formatExactLength(level.heightM, rounding);
  if (level.datum === 'CD') return length;
  return `${level.datum}\u00a0${level.heightM > 0 ? '+' : ''}${length}`;
}

export function describeRule(locale: Locale, rule: Rule, getPointName: GetPointName): string {
  const t = locale.i18n.getFixedT(null, 'access');
  const { formatDate } = locale.formatter;
  switch (rule.kind) {
    case 'highWaterOffsets': {
      const sentence = describeTiers<Offsets>(locale, rule, rule.byCoefficient, (offsets) =>
        t('rule.offsets', {
          start: describeOffset(locale, -offsets.beforeHwMin),
          end: describeOffset(locale, offsets.afterHwMin),
        }),
      );
      return appendPort(locale, sentence, rule.highWaterPointId, getPointName);
    }
    case 'highWaterLockings': {
      const times = rule.offsetsMin.map((offsetMin) => describeOffset(locale, offsetMin));
      const sentence = t('rule.highWaterLockings', { times: times.join(', ') });
      return appendPort(locale, sentence, rule.highWaterPointId, getPointName);
    }
    case 'gateHeights':
      return describeTiers<GateHeights>(locale, rule, rule.byCoefficient, (heights) =>
        describeGateHeights(locale, heights),
      );
    case 'levelBand':
      return describeLevelBand(locale, rule);
    case 'serviceHours':
      return describeServiceHours(locale, rule);
    case 'clockLockings':
      return describeClockLockings(locale, rule);
    case 'minCoefficient':
      return t('rule.minCoefficient', { coefficient: rule.minCoefficient });
    case 'highWaterHours':
      return t('rule.highWaterHours', { start: rule.hours[0], end: rule.hours[1] });
    case 'closure':
      return t('rule.closure', {
        start: formatDate(rule.firstDate, 'dayMonthYear'),
        end: formatDate(rule.lastDate, 'dayMonthYear'),
      });
    case 'continuousService':
    case 'daylight':
      return t(`rule.${rule.kind}`);
  }
}

type Offsets = Pick<RuleOfKind<'highWaterOffsets'>, 'beforeHwMin' | 'afterHwMin'>;
type GateHeights = Pick<RuleOfKind<'gateHeights'>, 'openLevel' | 'closeLevel'>;

function describeTiers<Values>(
  locale: Locale,
  base: Values,
  tiers: readonly (Values & { minCoefficient: number })[] | undefined,
  describeValues: (values: Values) => string,
): string {
  const t = locale.i18n.getFixedT(null, 'access');
  const tierLines = (tiers ?? []).map((tier) =>
    t('rule.fromCoefficient', { coefficient: tier.minCoefficient, rule: describeValues(tier) }),
  );
  return [describeValues(base), ...tierLines].join('\n');
}

function describeOffset(locale: Locale, offsetMin: number): string {
  const t = locale.i18n.getFixedT(null, 'access');
  if (offsetMin === 0) return t('rule.highWater');
  const duration = describeMinutes(locale, Math.abs(offsetMin));
  return t(offsetMin < 0 ? 'rule.beforeHighWater' : 'rule.afterHighWater', { duration });
}

/** "2 h" where `formatDuration` gives "2 h 00". */
function describeMinutes({ i18n, formatter }: Locale, minuteCount: number): string {
  return minuteCount % MINUTES_PER_HOUR === 0
    ? i18n.getFixedT(null, 'access')('rule.wholeHours', { hours: minuteCount / MINUTES_PER_HOUR })
    : formatter.formatDuration(minuteCount * MS_PER_MINUTE);
}

function appendPort(
  locale: Locale,
  sentence: string,
  pointId: string | undefined,
  getPointName: GetPointName,
): string {
  const port = pointId && getPointName(pointId);
  const t = locale.i18n.getFixedT(null, 'access');
  return port ? `${sentence} ${t('rule.otherPort', { port })}` : sentence;
}

function describeGateHeights(locale: Locale, { openLevel, closeLevel }: GateHeights): string {
  const t = locale.i18n.getFixedT(null, 'access');
  const open = describeLevel(locale, openLevel);
  const close = describeLevel(locale, closeLevel);
  return open === close ? t('rule.gateHeight', { open }) : t('rule.gateHeights', { open, close });
}

function describeLevelBand(locale: Locale, rule: RuleOfKind<'levelBand'>): string {
  const t = locale.i18n.getFixedT(null, 'access');
  const min = rule.minLevel && describeLevel(locale, rule.minLevel);
  const max = rule.maxLevel && describeLevel(locale, rule.maxLevel, 'down');
  if (min && max) return t('rule.levelBand', { min, max });
  return min ? t('rule.minLevel', { min }) : t('rule.maxLevel', { max });
}
