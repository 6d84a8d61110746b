import { CoordinateFormat } from 'coordinate-format';

import type { Position } from '@/geo/position';

import type { Language } from './languages';
import { convertFromMetres, roundDecimal, type LengthUnit, type Rounding } from './lengthUnits';

export interface NumberFormatter {
  readonly lengthUnit: LengthUnit;
  formatDecimal(value: number, digitCount: number): string;
  /** A computed length to one decimal, without its unit: "3.4". */
  formatLengthValue(valueM: number, rounding: Rounding): string;
  /** A computed length to one decimal: "3.4 m". */
  formatLength(valueM: number, rounding: Rounding): string;
  /** An entered or recorded length, with a second decimal where it has one: "1.5 m", "1.45 m". */
  formatExactLength(valueM: number, rounding: Rounding): string;
  /** The initial text of a length field: up to two decimals and no unit. */
  formatLengthInput(valueM: number, rounding: Rounding): string;
  /** Degrees and decimal minutes: "48° 37.200′ N  2° 36.000′ W". */
  formatPosition(position: Position): string;
}

export function createNumberFormatter(language: Language, lengthUnit: LengthUnit): NumberFormatter {
  const decimalSeparator = language === 'en' ? '.' : ',';

  function formatDecimal(value: number, digitCount: number): string {
    return roundDecimal(value, digitCount, 'nearest')
      .toFixed(digitCount)
      .replace('.', decimalSeparator)
      .replace('-', '−');
  }

  function formatConverted(valueM: number, digitCount: number, rounding: Rounding): string {
    const value = convertFromMetres(valueM, lengthUnit);
    return formatDecimal(roundDecimal(value, digitCount, rounding), digitCount);
  }

  function formatLengthInput(valueM: number, rounding: Rounding): string {
    return formatConverted(valueM, 2, rounding).replace(/0$/, '');
  }

  function formatLength(valueM: number, rounding: Rounding): string {
    return `${formatConverted(valueM, 1, rounding)}\u00a0${lengthUnit}`;
  }

  function formatPosition({ lat, lon }: Position): string {
    const [lonText, latText] = new CoordinateFormat('minutes').format(
      roundDegrees(lon),
      roundDegrees(lat),
    );
    return [latText, lonText]
      .map((text) => text.replace('.', decimalSeparator).replaceAll(' ', '\u00a0'))
      .join('  ');
  }

  return {
    lengthUnit,
    formatPosition,
    formatDecimal,
    formatLength,
    formatLengthInput,
    formatLengthValue: (valueM, rounding) => formatConverted(valueM, 1, rounding),
    formatExactLength: (valueM, rounding) =>
      lengthUnit === 'm'
        ? `${formatLengthInput(valueM, rounding)}\u00a0m`
        : formatLength(valueM, rounding),
  };
}

/** Rounds to 0.001′ first, because CoordinateFormat would print 48° 59.9999′ as 48° 60.000′. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 60_000) / 60_000;
}
