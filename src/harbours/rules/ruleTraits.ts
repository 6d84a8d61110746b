import type { Level } from '../levelSchema';
import type { Rule, RuleOfKind } from './ruleSchema';

export function findRule<Kind extends Rule['kind']>(
  rules: readonly Rule[],
  kind: Kind,
): RuleOfKind<Kind> | undefined {
  return rules.find((rule): rule is RuleOfKind<Kind> => rule.kind === kind);
}

/** True for the rules that say at what state of the tide a harbour opens. */
export function isTideRule({ kind }: Rule): boolean {
  return kind === 'highWaterOffsets' || kind === 'gateHeights' || kind === 'highWaterLockings';
}

export function isLockingRule({ kind }: Rule): boolean {
  return kind === 'highWaterLockings' || kind === 'clockLockings';
}

/** The other port whose high water the rule uses, if any. */
export function getHighWaterPointId(rule: Rule): string | undefined {
  return 'highWaterPointId' in rule ? rule.highWaterPointId : undefined;
}

export function needsLocalTide(rule: Rule): boolean {
  switch (rule.kind) {
    case 'highWaterOffsets':
    case 'highWaterLockings':
      return rule.highWaterPointId === undefined;
    case 'gateHeights':
    case 'levelBand':
    case 'minCoefficient':
    case 'highWaterHours':
      return true;
    default:
      return false;
  }
}

export function listRuleLevels(rule: Rule): Level[] {
  switch (rule.kind) {
    case 'gateHeights':
      return [rule, ...(rule.byCoefficient ?? [])].flatMap((tier) => [
        tier.openLevel,
        tier.closeLevel,
      ]);
    case 'levelBand':
      return [rule.minLevel, rule.maxLevel].filter((level) => level !== undefined);
    default:
      return [];
  }
}
