import type { Harbour } from '@/harbours/harbour';
import type { Locale } from '@/i18n/locale';
import { MS_PER_DAY, MS_PER_HOUR } from '@/time/durations';

import { buildHarbourTimes, type AccessInputs } from './buildHarbourTimes';
import { createPhraseTable } from './phraseTable';
import {
  SNAPSHOT_FORMAT_VERSION,
  WIDGET_HARBOUR_COUNT,
  type SnapshotHarbour,
  type WidgetSnapshot,
} from './snapshot';

export interface SnapshotInputs extends AccessInputs {
  /** In the user's order. */
  readonly favourites: readonly Harbour[];
  readonly locale: Locale;
  readonly expiresMs: number;
  createUrl(path: string): string;
}

interface BuildOptions {
  readonly nowMs: number;
  /** The snapshot ends sooner if the entitlement does. */
  readonly maxDurationMs: number;
  yieldControl(): Promise<void>;
}

/** A yearly subscription's longest term. */
export const FULL_DURATION_MS = 366 * MS_PER_DAY;

/** The day bar and the curve reach this far on either side of the present. */
const DRAWING_MARGIN_HOURS = 26;

const NO_TIMES = { spanEndsMin: [], spanPhraseIndexes: [], hourlyLevels: [], requiredLevel: null };

/** Computes everything that the widgets and the watch show until the app next runs. */
export async function buildWidgetSnapshot(
  inputs: SnapshotInputs,
  { nowMs, maxDurationMs, yieldControl }: BuildOptions,
): Promise<WidgetSnapshot> {
  const { locale, expiresMs, allowance, createUrl } = inputs;
  const t = locale.i18n.getFixedT(null, 'widgets');
  const validUntilMs = Math.min(expiresMs, nowMs + maxDurationMs);
  const period = {
    startMs: (Math.floor(nowMs / MS_PER_HOUR) - DRAWING_MARGIN_HOURS) * MS_PER_HOUR,
    endMs: (Math.ceil(validUntilMs / MS_PER_HOUR) + DRAWING_MARGIN_HOURS) * MS_PER_HOUR,
  };
  const phraseTable = createPhraseTable(locale);
  const context = { ...inputs, period, phraseTable, yieldControl };

  const harbours: SnapshotHarbour[] = [];
  for (const harbour of inputs.favourites.slice(0, WIDGET_HARBOUR_COUNT)) {
    harbours.push({
      name: harbour.shortName,
      url: createUrl(`/harbour/${harbour.id}`),
      timeZone: harbour.timeZone,
      ...(nowMs < expiresMs ? await buildHarbourTimes(harbour, context) : NO_TIMES),
    });
  }

  return {
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    language: locale.language,
    startMs: period.startMs,
    validUntilMs,
    expiresMs,
    lockedMessage: { text: t('message.locked'), url: createUrl('/subscribe') },
    noFavouritesMessage: { text: t('message.noFavourites'), url: createUrl('/harbours') },
    outdatedMessage: { text: t('message.outdated'), url: createUrl('/') },
    allowance: allowance && {
      endMs: allowance.endMs,
      text: locale.formatter.formatExactLength(-allowance.reductionM, 'down'),
    },
    phrases: phraseTable.phrases,
    harbours,
  };
}
