import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import { ExpiryNotice } from '@/subscription/components/ExpiryNotice';
import { AllowanceNotice } from '@/tides/components/AllowanceNotice';
import type { LocalDate } from '@/time/localDate';
import { Notice } from '@/ui/components/Notice';

import { describeReason } from '../../accessText';
import { getNoTimesReason, type Harbour } from '../../harbour';
import type { HarbourDay } from '../../page/harbourDay';
import { describeNotice } from '../../ruleText';
import { OwnFiguresNotice } from '../figures/OwnFiguresNotice';

interface HarbourNoticesProps {
  readonly harbour: Harbour;
  readonly date: LocalDate;
  /** Null while times are not shown. */
  readonly day: HarbourDay | null;
}

/** What the skipper must know before relying on the answer. */
export function HarbourNotices({ harbour, date, day }: HarbourNoticesProps): ReactElement {
  const { t } = useTranslation('harbours');
  const locale = useLocale();
  const reason = getNoTimesReason(harbour, date);
  // An answer with no times already gives the notice as its reason.
  const hasWindowAnswer = day !== null && day.answer.status !== 'noTimes';
  const noticeText = hasWindowAnswer ? describeNotice(locale, harbour) : null;
  return (
    <>
      {noticeText !== null && <Notice icon="call" message={noticeText} />}
      {day?.neapingText && <Notice title={t('notice.neaping')} message={day.neapingText} />}
      {day && <AllowanceNotice period={day.period} hasSetupLink={false} />}
      <ExpiryNotice />
      <OwnFiguresNotice harbour={harbour} />
      {reason && !day && (
        <Notice
          tone="neutral"
          icon="information-circle"
          message={describeReason(locale, harbour, { status: 'noTimes', reason }) ?? undefined}
        />
      )}
      {reason && (
        <Notice
          tone="info"
          icon="create"
          title={t('notice.addFigures')}
          message={t('notice.addFiguresDetail')}
          onPress={() =>
            router.push({ pathname: '/harbour-figures', params: { id: harbour.id, date } })
          }
        />
      )}
    </>
  );
}
