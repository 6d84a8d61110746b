import type { Locale } from '@/i18n/locale';

import type { Harbour } from '../harbour';

interface SourceRow {
  readonly title: string;
  /** "Figaro Nautisme, 2021". */
  readonly citation: string;
}

type Source = Harbour['sources'][number];

const FIELD_GROUPS = [
  ['levels', ['sillLevel', 'approachLevel', 'bottomLevel', 'maxDraughtM']],
  ['rules', ['rules', 'noticeHours', 'noTimesReason']],
  ['contact', ['phone', 'vhfChannel']],
] as const satisfies readonly (readonly [string, readonly Source['fields'][number][]])[];

/** One row per group of figures that has a source, or one row for the record as a whole. */
export function buildSourceRows({ i18n }: Locale, { sources }: Harbour): SourceRow[] {
  const t = i18n.getFixedT(null, 'harbours');
  const citeSources = (citedSources: readonly Source[]): string => {
    const citations = citedSources.map(
      ({ publisher, year }) => `${publisher}, ${year ?? t('source.undated')}`,
    );
    return [...new Set(citations)].join('\n');
  };
  const rows = FIELD_GROUPS.map(([group, fields]) => ({
    title: t(`source.${group}`),
    citation: citeSources(
      sources.filter((source) => fields.some((field) => source.fields.includes(field))),
    ),
  })).filter((row) => row.citation !== '');
  if (rows.length > 0 || sources.length === 0) return rows;
  return [{ title: t('source.record'), citation: citeSources(sources) }];
}
