import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getOutboundDelayMs } from '@/harbours/rules/lockings';
import { useFormatter } from '@/i18n/hooks/useLocale';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

import { getEntryMs, type OptionRisks } from '../passageForecast';
import type { Light, Passage, PassageOption } from '../passageOptions';
import { isUnrestricted } from '../passageText';

interface OptionDetailsProps {
  passage: Passage;
  option: PassageOption;
  risks: OptionRisks;
}

const LIGHT_COLORS = {
  daylight: 'textPrimary',
  mixed: 'warningText',
  dark: 'warningText',
} as const satisfies Record<Light, string>;

export function OptionDetails({
  passage: { from, to },
  option,
  risks,
}: OptionDetailsProps): ReactElement | null {
  const { t } = useTranslation('passages');
  const { formatDayTime, formatDuration, formatTimeRange } = useFormatter();
  if (isUnrestricted(option)) return null;
  const { arrivalLight, arrivalWindow, daylightDeparture, departureLight } = option;
  const { fallbackWindow, spareMs } = risks;
  const isPartlyDark = departureLight === 'mixed' || arrivalLight === 'mixed';
  const outboundDelayMs = getOutboundDelayMs(from.rules);
  return (
    <Section>
      {outboundDelayMs > 0 && (
        <ListRow
          title={t('details.outbound')}
          subtitle={t('details.outboundDetail')}
          value={t('later', { duration: formatDuration(outboundDelayMs) })}
        />
      )}
      {spareMs !== null && (
        <ListRow
          title={t('details.spare')}
          subtitle={t('details.spareDetail')}
          value={formatDuration(spareMs)}
        />
      )}
      {spareMs !== null && (
        <ListRow
          title={t('details.missed')}
          subtitle={
            fallbackWindow
              ? t('details.nextEntry', {
                  time: formatDayTime(
                    getEntryMs(fallbackWindow),
                    to.timeZone,
                    option.arrival.startMs,
                  ),
                })
              : undefined
          }
          value={
            fallbackWindow
              ? t('details.wait', {
                  duration: formatDuration(getEntryMs(fallbackWindow) - arrivalWindow.endMs),
                })
              : t('details.noFallback')
          }
        />
      )}
      <ListRow
        title={t('details.leaving')}
        value={t(`light.${departureLight}`)}
        valueColor={LIGHT_COLORS[departureLight]}
      />
      <ListRow
        title={t('details.arriving')}
        value={t(`light.${arrivalLight}`)}
        valueColor={LIGHT_COLORS[arrivalLight]}
      />
      {isPartlyDark && daylightDeparture && (
        <ListRow
          title={t('details.forDaylight')}
          subtitle={t('leave', { times: formatTimeRange(daylightDeparture, from.timeZone) })}
        />
      )}
    </Section>
  );
}
