import { parseArgs } from 'node:util';

import type { LengthRange } from '@/i18n/fieldSchemas';
import { parseDecimal } from '@/i18n/parseDecimal';
import { isLocalDate, type LocalDate } from '@/time/localDate';

const MAX_DAY_COUNT = 3660;

export const USAGE = `Usage: npm run -s predict -- <subcommand>
  tides <referencePointId> <YYYY-MM-DD> [--days N]
  windows <harbourId> <YYYY-MM-DD> --draught M --margin M [--days N]
  harbours`;

/** Returns every positional and option by name. All positionals are required. */
export function readArguments<const Name extends string, const Option extends string>(
  args: readonly string[],
  positionalNames: readonly Name[],
  optionNames: readonly Option[],
): Record<Name, string> & Partial<Record<Option, string>> {
  const options = Object.fromEntries(
    optionNames.map((name) => [name, { type: 'string' as const }]),
  );
  const { positionals, values } = parseArgs({ args: [...args], options, allowPositionals: true });
  if (positionals.length < positionalNames.length) {
    throw new Error(`Missing <${positionalNames[positionals.length]}>\n${USAGE}`);
  }
  if (positionals.length > positionalNames.length) {
    throw new Error(`Unexpected argument "${positionals[positionalNames.length]}"\n${USAGE}`);
  }
  const named = Object.fromEntries(
    positionalNames.map((name, index) => [name, positionals[index]]),
  );
  return { ...values, ...named } as Record<Name, string> & Partial<Record<Option, string>>;
}

export function parseDate(text: string): LocalDate {
  if (!isLocalDate(text)) throw new Error(`Invalid date "${text}": expected YYYY-MM-DD`);
  return text;
}

export function parseDayCount(text = '1'): number {
  const dayCount = parseDecimal(text);
  if (
    dayCount === null ||
    !Number.isInteger(dayCount) ||
    dayCount < 1 ||
    dayCount > MAX_DAY_COUNT
  ) {
    throw new Error(`Invalid --days "${text}": expected an integer from 1 to ${MAX_DAY_COUNT}`);
  }
  return dayCount;
}

export function parseLengthM(option: string, text: string | undefined, range: LengthRange): number {
  if (text === undefined) throw new Error(`Missing --${option}\n${USAGE}`);
  const lengthM = parseDecimal(text);
  if (lengthM === null || lengthM < range.minM || lengthM > range.maxM) {
    throw new Error(
      `Invalid --${option} "${text}": expected ${range.minM} to ${range.maxM} metres`,
    );
  }
  return lengthM;
}
