import { z } from 'zod';

/** iOS keeps at most 64 pending notifications for an app. */
export const MAX_NOTIFICATION_COUNT = 64;

export const LEAD_TIMES_MIN = [10, 30, 60, 120] as const;

const EVENT_KINDS = [
  'opening',
  'closing',
  'locking',
  'touch',
  'refloat',
  'firstDeparture',
  'lastDeparture',
] as const;

/** Something with intervals: a harbour's windows, an anchorage's groundings or departure times. */
const subjectSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('harbour'), harbourId: z.string() }),
  z.object({ kind: z.literal('anchorage'), anchorageId: z.string() }),
  z.object({
    kind: z.literal('passage'),
    fromHarbourId: z.string(),
    toHarbourId: z.string(),
    durationMs: z.number(),
  }),
]);

export const alertSchema = z.object({
  id: z.string(),
  subject: subjectSchema,
  eventKind: z.enum(EVENT_KINDS),
  leadMin: z.int().positive(),
  /** The interval when the alert was set. The alert follows whichever interval overlaps it. */
  originalInterval: z.object({ startMs: z.number(), endMs: z.number() }),
  /** The event's last known time. */
  eventMs: z.number(),
  /** The events already handed to the notifier. Empty once the user knows that none is left. */
  scheduledEventsMs: z.array(z.number()),
  /** Kept for the message sent when the subject is deleted. */
  subjectName: z.string(),
  timeZone: z.string(),
});

export type Alert = z.infer<typeof alertSchema>;
export type AlertSubject = z.infer<typeof subjectSchema>;
export type EventKind = (typeof EVENT_KINDS)[number];

export function isSameSubject(first: AlertSubject, second: AlertSubject): boolean {
  // Parsing fixes the order of the keys and drops any others.
  return JSON.stringify(subjectSchema.parse(first)) === JSON.stringify(subjectSchema.parse(second));
}
