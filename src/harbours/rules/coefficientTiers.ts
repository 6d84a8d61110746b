/** Returns the tier with the highest `minCoefficient` that `coefficient` reaches, or `base`. */
export function selectTier<Values>(
  base: Values,
  tiers: readonly (Values & { readonly minCoefficient: number })[],
  coefficient: number,
): Values {
  const reachedTiers = tiers.filter((tier) => tier.minCoefficient <= coefficient);
  return reachedTiers.sort((a, b) => b.minCoefficient - a.minCoefficient)[0] ?? base;
}
