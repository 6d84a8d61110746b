import { LEVEL_FIELDS } from '@/harbours/harbour';
import type { HarbourRecord } from '@/harbours/harbourSchema';

const TIMING_FIELDS = [...LEVEL_FIELDS, 'rules'] as const;
const CITED_FIELDS = [
  ...TIMING_FIELDS,
  'maxDraughtM',
  'noticeHours',
  'phone',
  'vhfChannel',
] as const;

/** Every level, rule and number needs a source, and every citation needs a value. */
export function findSourceErrors(record: HarbourRecord): string[] {
  const citedFields = new Set(record.sources.flatMap((source) => source.fields));
  const errors = CITED_FIELDS.flatMap((field) => {
    const hasValue = record[field] !== undefined;
    if (hasValue === citedFields.has(field)) return [];
    return hasValue ? `${field} has no source` : `a source cites ${field}, which has no value`;
  });
  if (record.confidence === 'unsourced' && TIMING_FIELDS.some((field) => record[field])) {
    errors.push('confidence is "unsourced", but the record has a level or rule');
  }
  return errors;
}
