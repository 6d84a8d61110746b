import { roundDecimal } from '@/i18n/lengthUnits';
import { parseDecimal } from '@/i18n/parseDecimal';

export interface StepRange {
  readonly min: number;
  readonly max: number;
  readonly step: number;
  /** Where the first step lands when the field is empty or unreadable. Defaults to `min`. */
  readonly start?: number;
}

/** Moves `text` to the next multiple of `range.step` in `direction`, within the range. */
export function stepValue(text: string, direction: 1 | -1, range: StepRange): number {
  const { min, max, step, start = min } = range;
  const value = parseDecimal(text);
  const stepCount =
    value === null
      ? roundDecimal(start / step, 0, 'nearest')
      : roundDecimal(value / step, 0, direction === 1 ? 'down' : 'up') + direction;
  const minStepCount = roundDecimal(min / step, 0, 'up');
  const maxStepCount = roundDecimal(max / step, 0, 'down');
  return Math.min(Math.max(stepCount, minStepCount), maxStepCount) * step;
}
