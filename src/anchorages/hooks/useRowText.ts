import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useGated } from '@/subscription/hooks/useGated';
import { useNowMs } from '@/time/hooks/useClock';
import type { Tone } from '@/ui/theme/tones';

import type { Anchorage } from '../anchorage';
import { createAnchorageSite } from '../keelSite';
import { summarizeKeel } from '../keelSummary';
import { describeNextChange } from '../text/keelText';
import { useKeelSiteContext } from './useKeelSiteContext';

interface RowText {
  readonly detail: string;
  /** The clearance, or the word for having none. Null while locked or without tide data. */
  readonly figure: string | null;
  readonly hasClearance: boolean;
  readonly tone: Tone;
}

/** Computed by each mounted row, so the cost does not grow with the length of the list. */
export function useRowText(anchorage: Anchorage): RowText {
  const { t } = useTranslation('anchorages');
  const locale = useLocale();
  const context = useKeelSiteContext();
  const nowMs = useNowMs();
  const gated = useGated((): RowText | null => {
    const site = createAnchorageSite(anchorage, context);
    if (!site) return null;
    const summary = summarizeKeel(site, nowMs);
    const { status, clearanceM, nextChangeMs } = summary;
    const hasClearance = status === 'afloat';
    const nextChange = describeNextChange(locale, summary, { timeZone: site.timeZone, nowMs });
    const isBoardUp = site.draughtM < context.boat.keelDraughtM;
    return {
      detail: isBoardUp ? `${t('draught.board')} · ${nextChange}` : nextChange,
      figure: hasClearance
        ? locale.formatter.formatLength(clearanceM, 'down')
        : t(`state.${status}`),
      hasClearance,
      tone: nextChangeMs === null && clearanceM > site.marginM ? 'open' : 'warning',
    };
  });
  if (gated.status === 'ready') return gated.value;
  const detail =
    gated.status === 'locked' ? locale.formatter.formatPosition(anchorage) : t('state.noTideData');
  return { detail, figure: null, hasClearance: false, tone: 'neutral' };
}
