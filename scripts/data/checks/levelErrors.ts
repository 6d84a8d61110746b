import { LEVEL_FIELDS, type Harbour } from '@/harbours/harbour';
import type { Level } from '@/harbours/levelSchema';
import { findRule, listRuleLevels } from '@/harbours/rules/ruleTraits';
import type { TideCatalogue } from '@/tides/catalogue';
import { findTideExtremes } from '@/tides/extremes';
import { getDayInterval } from '@/time/zones';

/** Includes an equinoctial spring tide, so its extremes are close to those of any year. */
const TIDE_RANGE_PERIOD = getDayInterval('2027-03-01', 'UTC', 45);
/** A deeper level would not limit a yacht, so it suggests a wrong sign or datum. */
const MAX_DEPTH_BELOW_LOW_WATER_M = 2;

interface LevelLimits {
  readonly name: string;
  readonly level: Level | undefined;
  readonly minM: number;
  readonly maxM: number;
}

/** Compares the levels, converted to chart datum, with the tide at the reference point. */
export function findLevelErrors(harbour: Harbour, catalogue: TideCatalogue): string[] {
  const model = harbour.referencePointId && catalogue.getModel(harbour.referencePointId);
  if (!model) return [];
  const heightsM = findTideExtremes(model, TIDE_RANGE_PERIOD).map(({ heightM }) => heightM);
  return listLevelLimits(harbour, Math.min(...heightsM), Math.max(...heightsM)).flatMap(
    ({ name, level, minM, maxM }) => {
      if (level?.datum !== 'CD' || (level.heightM >= minM && level.heightM <= maxM)) return [];
      const limit =
        level.heightM < minM ? `at least ${minM.toFixed(2)}` : `at most ${maxM.toFixed(2)}`;
      return `${name} is ${level.heightM.toFixed(2)} m above chart datum; expected ${limit} m`;
    },
  );
}

function listLevelLimits(harbour: Harbour, lowestM: number, highestM: number): LevelLimits[] {
  const meanM = (lowestM + highestM) / 2;
  // Locks are built for ships, so their sills may lie at any depth.
  const deepestM = harbour.type === 'lock' ? -Infinity : lowestM - MAX_DEPTH_BELOW_LOW_WATER_M;
  const gateRule = findRule(harbour.rules, 'gateHeights');
  const bandRule = findRule(harbour.rules, 'levelBand');
  return [
    ...LEVEL_FIELDS.map((name) => ({ name, level: harbour[name], minM: deepestM, maxM: highestM })),
    ...(gateRule ? listRuleLevels(gateRule) : []).map((level) => ({
      name: 'a gate height',
      level,
      minM: Math.max(lowestM, harbour.sillLevel?.heightM ?? lowestM),
      maxM: highestM,
    })),
    { name: 'minLevel', level: bandRule?.minLevel, minM: -Infinity, maxM: highestM },
    { name: 'maxLevel', level: bandRule?.maxLevel, minM: meanM, maxM: Infinity },
  ];
}
