import type { ReactElement } from 'react';

import { selectLanguage } from '@/i18n/languages';
import { createLocale } from '@/i18n/locale';
import type { Services } from '@/services/Services';
import { PALETTES } from '@/ui/theme/colors';

import type { Size } from '../drawCurve';
import { parseSnapshot } from '../snapshot';
import { getWidgetEntry } from '../widgetEntry';
import { AndroidWidget } from './AndroidWidget';
import { getNextRefreshMs } from './refreshTime';

interface AndroidWidgetFrame {
  readonly light: ReactElement;
  readonly dark: ReactElement;
  readonly nextRefreshMs: number;
}

/** Needs no store, because it also runs in a background task while the app is closed. */
export function renderAndroidWidget(
  snapshotText: string | null,
  size: Size,
  { clock, deviceLocale }: Pick<Services, 'clock' | 'deviceLocale'>,
): AndroidWidgetFrame {
  const snapshot = parseSnapshot(snapshotText);
  const language = snapshot?.language ?? selectLanguage(deviceLocale.getLanguageCodes());
  // Lengths are already text in the snapshot, so the unit here has no effect.
  const locale = createLocale(language, 'm', clock.getTimeZone());
  const nowMs = clock.getTimeMs();
  const entry = getWidgetEntry(snapshot, nowMs, locale);
  return {
    light: <AndroidWidget entry={entry} size={size} colors={PALETTES.light} />,
    dark: <AndroidWidget entry={entry} size={size} colors={PALETTES.dark} />,
    nextRefreshMs: getNextRefreshMs(entry, nowMs),
  };
}
