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

  return {
    lengthUnit,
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
