import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { useNowMs } from '@/time/hooks/useClock';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

import { computeDepthOutlook } from '../../keelForecast';
import type { KeelSite } from '../../keelSite';

export function DepthOutlookSection({
  site,
  timeMs,
}: {
  site: KeelSite;
  timeMs: number;
}): ReactElement {
  const { t } = useTranslation('anchorages');
  const { formatDayTime, formatLength } = useFormatter();
  const nowMs = useNowMs();
  const isNow = timeMs === nowMs;
  const { minDepthM, maxDepthM, minAnchoringDepthM } = computeDepthOutlook(site, timeMs);
  const minClearanceM = minDepthM - site.draughtM;
  const time = formatDayTime(timeMs, site.timeZone, nowMs);
  return (
    <Section title={isNow ? t('depths.title') : t('depths.titleFrom', { time })}>
      <ListRow
        title={t('depths.minClearance')}
        value={minClearanceM < 0 ? t('state.aground') : formatLength(minClearanceM, 'down')}
        valueColor={minClearanceM > site.marginM ? undefined : 'warningText'}
      />
      <ListRow
        title={t('depths.min')}
        value={minDepthM === 0 ? t('state.dry') : formatLength(minDepthM, 'down')}
      />
      {/* Rounded up, because it sets the length of cable to let out. */}
      <ListRow title={t('depths.max')} value={formatLength(maxDepthM, 'up')} />
      <ListRow
        title={t(isNow ? 'depths.anchorNow' : 'depths.anchorThen')}
        subtitle={t('depths.anchorHint')}
        value={formatLength(minAnchoringDepthM, 'up')}
      />
    </Section>
  );
}
