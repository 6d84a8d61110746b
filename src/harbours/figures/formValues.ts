import type { Position } from '@/geo/position';
import type { Region } from '@/geo/regions';
import type { Formatter } from '@/i18n/locale';
import { MINUTES_PER_DAY } from '@/time/durations';
import type { LocalDate } from '@/time/localDate';

import { LEVEL_FIELDS, type Harbour, type LevelField } from '../harbour';
import type { HarbourType } from '../harbourSchema';
import type { Level } from '../levelSchema';
import { listRuleLevels } from '../rules/ruleTraits';

export const RULE_CHOICES = ['recorded', 'gateHeights', 'highWaterOffsets'] as const;

interface EntryValues {
  date: LocalDate;
  open: string;
  close: string;
}

/** One form serves a listed harbour and the user's own. Only the latter uses the first three. */
export interface FiguresFormValues extends Record<LevelField, string> {
  name: string;
  type: HarbourType;
  position: Position | null;
  /** The user's choice. Null keeps the record's. */
  referencePointId: string | null;
  /** Null until the user chooses; see `selectDatum`. */
  datum: Level['datum'] | null;
  ruleChoice: (typeof RULE_CHOICES)[number];
  gateOpen: string;
  gateClose: string;
  beforeHw: string;
  afterHw: string;
  entries: EntryValues[];
  phone: string;
}

const DATUMS_BY_REGION: Partial<Record<Region, readonly Level['datum'][]>> = {
  netherlands: ['NAP', 'CD'],
  belgium: ['TAW', 'CD', 'NAP'],
};

/** The first is the one that the region's almanacs use. */
export function listDatums(region: Region | undefined): readonly Level['datum'][] {
  return (region && DATUMS_BY_REGION[region]) ?? ['CD'];
}

export function selectDatum(
  choice: Level['datum'] | null,
  region: Region | undefined,
): Level['datum'] {
  const datums = listDatums(region);
  return datums.find((datum) => datum === choice) ?? datums[0];
}

/** A null `harbour` is a new harbour of the user's. */
export function isOwnHarbourForm(harbour: Harbour | null): boolean {
  return harbour === null || harbour.origin === 'own';
}

/** The type's own level and the approach, with any other that the record or the user has. */
export function listLevelFields(type: HarbourType, harbour: Harbour | null): LevelField[] {
  const mainField = type === 'drying' ? 'bottomLevel' : 'sillLevel';
  const knownFields = isOwnHarbourForm(harbour)
    ? []
    : LEVEL_FIELDS.filter((field) => harbour?.[field]);
  return [...new Set<LevelField>([mainField, 'approachLevel', ...knownFields])];
}

export function createFormValues(harbour: Harbour | null, formatter: Formatter): FiguresFormValues {
  const figures = harbour?.ownFigures ?? {};
  const gate = figures.tideRule?.kind === 'gateHeights' ? figures.tideRule : undefined;
  const offsets = figures.tideRule?.kind === 'highWaterOffsets' ? figures.tideRule : undefined;
  const levels = [
    ...LEVEL_FIELDS.map((field) => figures[field]),
    ...(gate ? listRuleLevels(gate) : []),
  ];
  const formatLevel = (level: Level | undefined): string =>
    level ? formatter.formatLengthInput(level.heightM, 'up') : '';
  const formatClose = (closeMin: number): string =>
    formatter.formatWallMinute(closeMin > MINUTES_PER_DAY ? closeMin - MINUTES_PER_DAY : closeMin);
  return {
    name: harbour?.name ?? '',
    type: harbour?.type ?? 'sill',
    position: harbour && { lat: harbour.lat, lon: harbour.lon },
    referencePointId:
      harbour && (harbour.origin === 'own' || figures.referencePointId)
        ? harbour.referencePointId
        : null,
    datum: levels.find(Boolean)?.datum ?? null,
    sillLevel: formatLevel(figures.sillLevel),
    approachLevel: formatLevel(figures.approachLevel),
    bottomLevel: formatLevel(figures.bottomLevel),
    ruleChoice: (gate ?? offsets)?.kind ?? 'recorded',
    gateOpen: formatLevel(gate?.openLevel),
    gateClose: formatLevel(gate?.closeLevel),
    beforeHw: String(offsets?.beforeHwMin ?? ''),
    afterHw: String(offsets?.afterHwMin ?? ''),
    entries: (figures.scheduleEntries ?? []).map(({ date, openMin, closeMin }) => ({
      date,
      open: formatter.formatWallMinute(openMin),
      close: closeMin === null ? '' : formatClose(closeMin),
    })),
    phone: figures.phone ?? '',
  };
}
