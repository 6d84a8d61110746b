import { REGION_TIME_ZONES } from '@/geo/regions';

import { convertLevel, convertRuleLevels } from './datums';
import {
  LEVEL_FIELDS,
  type GoverningLevel,
  type Harbour,
  type HarbourCalendar,
  type NoTimesReason,
} from './harbour';
import type { HarbourRecord } from './harbourSchema';
import type { Level } from './levelSchema';
import { applyOwnFigures, findUpdatedFields, type OwnEntry } from './ownFigures';
import type { OwnFigures } from './ownFiguresSchema';
import { isLockingRule, isTideRule, listRuleLevels, needsLocalTide } from './rules/ruleTraits';

export interface DatumReference {
  readonly napAboveDatumM?: number | null;
}

interface HarbourInputs {
  readonly record: HarbourRecord;
  readonly origin?: Harbour['origin'];
  readonly calendar?: HarbourCalendar | null;
  readonly ownEntry?: OwnEntry;
  readonly berthOffsetM?: number;
}

const LEVEL_KINDS = {
  sillLevel: 'sill',
  approachLevel: 'approach',
  bottomLevel: 'bottom',
} as const;

/** Applies the user's figures to a record, converts its datums and decides whether it has times. */
export function resolveHarbour(
  { record, origin = 'bundled', calendar, ownEntry, berthOffsetM = 0 }: HarbourInputs,
  findPoint: (id: string) => DatumReference | null | undefined,
): Harbour {
  const ownFigures = ownEntry?.figures ?? {};
  const merged = ownEntry ? applyOwnFigures(record, ownFigures) : record;
  const point = merged.referencePointId === null ? null : findPoint(merged.referencePointId);
  const converted = convertRecord(merged, point?.napAboveDatumM ?? null);
  const hasTide = Boolean(point) && listLevels(converted).every((level) => level.datum === 'CD');
  const statedReason =
    origin === 'removed' ? (record.noTimesReason ?? 'noData') : record.noTimesReason;
  const isDepthChecked = hasTide && statedReason !== 'notTidal';
  const isShut = statedReason === 'closedToYachts' || statedReason === 'outOfService';
  const usableCalendar = isShut ? null : (calendar ?? null);
  return {
    ...converted,
    ...resolveLevels(isDepthChecked ? converted : null, berthOffsetM),
    shortName: record.shortName ?? record.name,
    timeZone: REGION_TIME_ZONES[record.region],
    referencePointId: point ? merged.referencePointId : null,
    rules: converted.rules ?? [],
    noTimesReason:
      statedReason && !isReasonLifted(statedReason, record, ownFigures)
        ? statedReason
        : deriveNoTimesReason(converted, hasTide),
    calendar: usableCalendar,
    updatedFields: ownEntry ? findUpdatedFields(ownEntry, record, usableCalendar) : [],
    origin,
    berthOffsetM,
    record,
    ownFigures,
  };
}

/** Every level of the record, those of its rules included. */
export function listLevels(record: HarbourRecord): Level[] {
  const levels = LEVEL_FIELDS.flatMap((field) => record[field] ?? []);
  return levels.concat(record.rules?.flatMap(listRuleLevels) ?? []);
}

function convertRecord(record: HarbourRecord, napAboveDatumM: number | null): HarbourRecord {
  if (napAboveDatumM === null) return record;
  const converted = { ...record };
  for (const field of LEVEL_FIELDS) {
    const level = record[field];
    if (level) converted[field] = convertLevel(level, napAboveDatumM);
  }
  converted.rules = record.rules?.map((rule) => convertRuleLevels(rule, napAboveDatumM));
  return converted;
}

function resolveLevels(
  record: HarbourRecord | null,
  berthOffsetM: number,
): Pick<Harbour, 'governingLevel' | 'berthLevelM'> {
  let highest: GoverningLevel | null = null;
  for (const field of LEVEL_FIELDS) {
    const levelM = record?.[field]?.heightM;
    if (levelM !== undefined && (!highest || levelM > highest.levelM)) {
      highest = { kind: LEVEL_KINDS[field], levelM };
    }
  }
  if (!highest || berthOffsetM === 0) return { governingLevel: highest, berthLevelM: null };
  const berthLevelM = (record?.bottomLevel?.heightM ?? highest.levelM) + berthOffsetM;
  // A deep berth does not deepen the entrance, so the berth governs only when it is the highest.
  const berth: GoverningLevel = { kind: 'berth', levelM: berthLevelM };
  return { governingLevel: berthLevelM > highest.levelM ? berth : highest, berthLevelM };
}

/** The user's figures give times in spite of the record when they supply what it lacks. */
function isReasonLifted(
  reason: NoTimesReason,
  record: HarbourRecord,
  ownFigures: OwnFigures,
): boolean {
  if (reason === 'notTidal') return false;
  if (ownFigures.tideRule) return true;
  const hasOwnLevel = LEVEL_FIELDS.some((field) => ownFigures[field]);
  return reason === 'noData' && isDepthGoverned(record) && hasOwnLevel;
}

function deriveNoTimesReason(record: HarbourRecord, hasTide: boolean): NoTimesReason | null {
  const { rules = [] } = record;
  const hasLevel = LEVEL_FIELDS.some((field) => record[field]);
  const hasOpeningTimes = rules.some((rule) => isTideRule(rule) || isLockingRule(rule));
  // A lock works at any state of the tide within its limits. A gate does not, whatever its hours.
  const locksOnDemand =
    record.type === 'lock' &&
    rules.some(({ kind }) => ['serviceHours', 'continuousService', 'levelBand'].includes(kind));
  if (!hasOpeningTimes && !locksOnDemand && !(hasLevel && isDepthGoverned(record))) return 'noData';
  return !hasTide && (hasLevel || rules.some(needsLocalTide)) ? 'noReferencePoint' : null;
}

function isDepthGoverned({ type }: HarbourRecord): boolean {
  return type === 'sill' || type === 'drying';
}
