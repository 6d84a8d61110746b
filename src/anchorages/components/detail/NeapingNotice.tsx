import type { ReactElement } from 'react';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useNowMs } from '@/time/hooks/useClock';
import { Notice } from '@/ui/components/Notice';

import { findNeaping, type KeelForecast } from '../../keelForecast';
import { describeNeaping } from '../../text/groundingText';

interface NeapingNoticeProps {
  readonly forecast: KeelForecast;
  readonly timeMs: number;
}

export function NeapingNotice({ forecast, timeMs }: NeapingNoticeProps): ReactElement | null {
  const locale = useLocale();
  const context = { timeZone: forecast.site.timeZone, nowMs: useNowMs() };
  const neaping = findNeaping(forecast, timeMs);
  const text = neaping && describeNeaping(locale, neaping, timeMs, context);
  return text && <Notice {...text} />;
}
