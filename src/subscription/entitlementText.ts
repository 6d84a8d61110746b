import type { Locale } from '@/i18n/locale';
import type { Entitlement } from '@/services/Billing';
import { getLocalDate } from '@/time/zones';

import { getExpiryMs, wasPurchased } from './entitlement';

export function describeEntitlement(
  { i18n, formatter }: Locale,
  entitlement: Entitlement,
  timeZone: string,
): { title: string; detail: string } {
  const t = i18n.getFixedT(null, 'subscription');
  if (entitlement.state === 'expired') {
    const title = t(wasPurchased(entitlement) ? 'status.subscriptionEnded' : 'status.trialEnded');
    return { title, detail: t('status.hidden') };
  }
  const expiryMs = getExpiryMs(entitlement);
  const dateStyle = entitlement.state === 'trial' ? 'medium' : 'dayMonthYear';
  return {
    title: t(`status.${entitlement.state}`),
    detail: t('status.until', {
      date: formatter.formatDate(getLocalDate(expiryMs, timeZone), dateStyle),
      time: formatter.formatTime(expiryMs, timeZone),
    }),
  };
}

/** For an entitlement that ends within 24 hours of `nowMs`. */
export function describeImminentExpiry(
  { i18n, formatter }: Locale,
  entitlement: Entitlement,
  timeZone: string,
  nowMs: number,
): { title: string; detail: string } {
  const t = i18n.getFixedT(null, 'subscription');
  const expiryMs = getExpiryMs(entitlement);
  const isToday = getLocalDate(expiryMs, timeZone) === getLocalDate(nowMs, timeZone);
  const end = t(isToday ? 'notice.today' : 'notice.tomorrow', {
    time: formatter.formatTime(expiryMs, timeZone),
  });
  const kind = entitlement.state === 'trial' ? 'trial' : 'active';
  return { title: t(`notice.${kind}`, { end }), detail: t(`notice.${kind}Detail`) };
}
