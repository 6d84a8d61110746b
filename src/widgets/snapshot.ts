import { z } from 'zod';

import { LANGUAGES } from '@/i18n/languages';

export const SNAPSHOT_FORMAT_VERSION = 1;
export const WIDGET_HARBOUR_COUNT = 3;
/** The level of a harbour's highest tide in the snapshot. Its lowest is 0. */
export const MAX_LEVEL = 99;

const messageSchema = z.object({ text: z.string(), url: z.string() });

/** How a span reads. The reader appends the time, formatted in the harbour's zone. */
const phraseSchema = z.object({
  status: z.enum(['open', 'closed', 'noTimes']),
  /** "Open until". */
  label: z.string(),
  /** "Until". */
  shortLabel: z.string(),
  /** Replaces both labels in the last minutes of a window, where a refresh may be late. */
  closingLabel: z.string(),
  /** The time to show is this long after the span's end. Null shows no time. */
  timeOffsetMin: z.int().nullable(),
  /** "%@ left", where %@ is the duration until that time. */
  countdownTemplate: z.string(),
});

const harbourSchema = z.object({
  name: z.string(),
  url: z.string(),
  timeZone: z.string(),
  /** Minutes after `startMs`, ascending. Each span starts where the one before it ends. */
  spanEndsMin: z.array(z.int()),
  spanPhraseIndexes: z.array(z.int()),
  /** For drawing only: one level an hour from `startMs`. Empty with no reference point. */
  hourlyLevels: z.array(z.int()),
  /** The level at which the boat has enough water, or null when there is none to draw. */
  requiredLevel: z.int().nullable(),
});

/** targets/_shared/WidgetSnapshot.swift decodes the same format. */
export const widgetSnapshotSchema = z.object({
  formatVersion: z.literal(SNAPSHOT_FORMAT_VERSION),
  language: z.enum(LANGUAGES),
  startMs: z.number(),
  /** From here on, readers show `outdatedMessage`. */
  validUntilMs: z.number(),
  /** From here on, readers show `lockedMessage`. */
  expiresMs: z.number(),
  lockedMessage: messageSchema,
  noFavouritesMessage: messageSchema,
  outdatedMessage: messageSchema,
  /** The low-water allowance, which the spans already include. */
  allowance: z.object({ endMs: z.number(), text: z.string() }).nullable(),
  phrases: z.array(phraseSchema),
  harbours: z.array(harbourSchema),
});

export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;
export type SnapshotHarbour = z.infer<typeof harbourSchema>;
export type Phrase = z.infer<typeof phraseSchema>;

/** Returns null when `text` is missing, malformed or of another format version. */
export function parseSnapshot(text: string | null): WidgetSnapshot | null {
  try {
    return text === null ? null : widgetSnapshotSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
