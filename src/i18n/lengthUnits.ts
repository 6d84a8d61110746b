export const LENGTH_UNITS = ['m', 'ft'] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** Round towards less water: `down` for water that is there, `up` for water that is needed. */
export type Rounding = 'down' | 'up' | 'nearest';

const METRES_PER_UNIT: Record<LengthUnit, number> = { m: 1, ft: 0.3048 };
const ROUNDING_FUNCTIONS = { down: Math.floor, up: Math.ceil, nearest: Math.round };

export function convertFromMetres(valueM: number, unit: LengthUnit): number {
  return valueM / METRES_PER_UNIT[unit];
}

export function convertToMetres(value: number, unit: LengthUnit): number {
  return value * METRES_PER_UNIT[unit];
}

export function roundDecimal(value: number, digitCount: number, rounding: Rounding): number {
  const scale = 10 ** digitCount;
  // Floating-point noise is removed first, so that 0.1 + 0.2 does not round up to 0.4.
  const scaled = Math.round(value * scale * 1e6) / 1e6;
  return ROUNDING_FUNCTIONS[rounding](scaled) / scale + 0;
}
