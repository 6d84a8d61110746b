import { createLocale } from '@/i18n/locale';
import type { Clock } from '@/services/Clock';
import type { WidgetStore } from '@/services/WidgetStore';
import { parseSnapshot } from '@/widgets/snapshot';
import { describeRow, getWidgetEntry } from '@/widgets/widgetEntry';

import { createModeControl } from '../createModeControl';
import type { DevControl } from '../DevControl';

const MODES = ['working', 'failing'] as const;

export interface FakeWidgetStore extends WidgetStore {
  readonly controls: DevControl[];
  /** Every text written, oldest first. */
  readonly writtenTexts: readonly string[];
  /** The lines that a widget shows at `timeMs` with the app closed. */
  readWidgetLines(timeMs?: number): string[];
}

export function createFakeWidgetStore(clock: Clock): FakeWidgetStore {
  const writtenTexts: string[] = [];
  const mode = createModeControl('Widget storage', MODES);

  return {
    controls: [mode],
    writtenTexts,
    createUrl: (path) => `halftide-dev:/${path}`,

    async writeSnapshot(text) {
      if (mode.getValue() === 'failing')
        throw new Error('The fake widget store is in "failing" mode');
      writtenTexts.push(text);
    },

    readWidgetLines(timeMs = clock.getTimeMs()) {
      const snapshot = parseSnapshot(writtenTexts[writtenTexts.length - 1] ?? null);
      const locale = createLocale(snapshot?.language ?? 'en', 'm', clock.getTimeZone());
      const entry = getWidgetEntry(snapshot, timeMs, locale);
      return entry.kind === 'harbours' ? entry.rows.map((row) => describeRow(row)) : [entry.text];
    },
  };
}
