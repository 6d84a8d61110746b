/** Miller's recurrence starts this many orders above the argument, where J_k is negligible. */
const EXTRA_ORDER_COUNT = 20;

/**
 * Returns the Chebyshev coefficients on [-1, 1] of cos(zx) (even orders) and sin(zx) (odd orders),
 * where z is `halfSpanRad`, up to the last one of at least `truncationLimit`. They are the Bessel
 * values ±2·J_k(z) of the Jacobi-Anger expansion, from Miller's downward recurrence.
 */
export function computeSinusoidSeries(halfSpanRad: number, truncationLimit: number): number[] {
  const startOrder = Math.ceil(halfSpanRad) + EXTRA_ORDER_COUNT;
  const bessel: number[] = new Array(startOrder + 2).fill(0);
  bessel[startOrder] = 1;
  for (let order = startOrder; order > 0; order--) {
    bessel[order - 1] = ((2 * order) / halfSpanRad) * bessel[order] - bessel[order + 1];
  }
  // The constant term is J_0 alone, and J_0 + 2·Σ J_2k = 1 gives the scale.
  bessel[0] /= 2;
  const norm = bessel.reduce((sum, value, order) => (order % 2 === 0 ? sum + value : sum), 0);
  const series = bessel.map((value, order) => (order % 4 < 2 ? value : -value) / norm);
  while (Math.abs(series[series.length - 1]) < truncationLimit) series.pop();
  return series;
}
