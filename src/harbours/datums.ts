import type { Level } from './levelSchema';
import type { Rule } from './rules/ruleSchema';

const NAP_ABOVE_TAW_M = 2.33;

/** Returns the level above chart datum, or `level` unchanged when the height of NAP is unknown. */
export function convertLevel(level: Level, napAboveDatumM: number | null): Level {
  if (level.datum === 'CD' || napAboveDatumM === null) return level;
  const aboveNapM = level.datum === 'TAW' ? level.heightM - NAP_ABOVE_TAW_M : level.heightM;
  // Rounded to the millimetre so that 0.5 + 1.37 is displayed as 1.87.
  return { heightM: Math.round((aboveNapM + napAboveDatumM) * 1000) / 1000, datum: 'CD' };
}

export function convertRuleLevels(rule: Rule, napAboveDatumM: number | null): Rule {
  function convertHeights(heights: { openLevel: Level; closeLevel: Level }): typeof heights {
    return {
      openLevel: convertLevel(heights.openLevel, napAboveDatumM),
      closeLevel: convertLevel(heights.closeLevel, napAboveDatumM),
    };
  }

  switch (rule.kind) {
    case 'gateHeights':
      return {
        ...rule,
        ...convertHeights(rule),
        byCoefficient: rule.byCoefficient?.map((tier) => ({ ...tier, ...convertHeights(tier) })),
      };
    case 'levelBand':
      return {
        ...rule,
        minLevel: rule.minLevel && convertLevel(rule.minLevel, napAboveDatumM),
        maxLevel: rule.maxLevel && convertLevel(rule.maxLevel, napAboveDatumM),
      };
    default:
      return rule;
  }
}
