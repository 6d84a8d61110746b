import { z } from 'zod';

import type { AnchorageRecord } from '../anchorage';
import { anchorageRecordSchema } from '../anchorageSchema';

const FORMAT_VERSION = 1;
const KEY_PREFIX = 'anchorages.';

/** The value of one cloud key. Each installation writes only its own. */
export type CloudDocument =
  | { readonly status: 'valid'; readonly records: readonly AnchorageRecord[] }
  | { readonly status: 'newerFormat' | 'corrupt' };

const envelopeSchema = z.looseObject({ formatVersion: z.number() });
const contentSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  records: z.array(anchorageRecordSchema),
});

export function getDocumentKey(installationId: string): string {
  return KEY_PREFIX + installationId;
}

export function isDocumentKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

export function serializeCloudDocument(records: readonly AnchorageRecord[]): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, records });
}

/** One invalid record makes the whole document corrupt, since the others cannot be trusted. */
export function parseCloudDocument(text: string): CloudDocument {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.formatVersion > FORMAT_VERSION) return { status: 'newerFormat' };
    return { status: 'valid', records: contentSchema.parse(envelope).records };
  } catch {
    return { status: 'corrupt' };
  }
}
