import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeNeapingGap } from '@/harbours/accessText';
import { describeNotice } from '@/harbours/ruleText';
import { useLocale } from '@/i18n/hooks/useLocale';
import { useNowMs } from '@/time/hooks/useClock';
import { getLocalDate } from '@/time/zones';
import { Notice } from '@/ui/components/Notice';

import type { OptionRisks } from '../passageForecast';
import { isMarginal, type Passage, type PassageOption } from '../passageOptions';

interface OptionWarningsProps {
  passage: Passage;
  option: PassageOption;
  risks: OptionRisks;
}

/** What the skipper must know before committing to an option. */
export function OptionWarnings({
  passage: { from, to },
  option,
  risks,
}: OptionWarningsProps): ReactElement {
  const { t } = useTranslation('passages');
  const locale = useLocale();
  const nowMs = useNowMs();
  const nextExit = risks.departureGap?.nextWindow;
  const uncheckedHarbours = [from, to].filter((harbour) => harbour.governingLevel === null);
  return (
    <>
      {[from, to].map((harbour) => {
        const noticeText = describeNotice(locale, harbour);
        return (
          noticeText !== null && (
            <Notice key={harbour.id} icon="call" title={harbour.shortName} message={noticeText} />
          )
        );
      })}
      {risks.arrivalGap && (
        <Notice
          title={t('warning.neaped', { harbour: to.shortName })}
          message={describeNeapingGap(locale, to, risks.arrivalGap, nowMs)}
        />
      )}
      {nextExit && (
        <Notice
          title={t('warning.lastExit', { harbour: from.shortName })}
          message={t('warning.nextExit', {
            date: locale.formatter.formatDate(
              getLocalDate(nextExit.startMs, from.timeZone),
              'long',
            ),
          })}
        />
      )}
      {isMarginal(option) && (
        <Notice title={t('warning.marginal')} message={t('warning.marginalDetail')} />
      )}
      {uncheckedHarbours.length > 0 && (
        <Notice
          tone="neutral"
          icon="help-circle"
          message={t('warning.depthNotChecked', {
            harbours: uncheckedHarbours.map((harbour) => harbour.shortName).join(', '),
          })}
        />
      )}
    </>
  );
}
