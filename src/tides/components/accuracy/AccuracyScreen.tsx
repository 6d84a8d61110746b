import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/hooks/useLocale';
import { ListRow } from '@/ui/components/ListRow';
import { ScrollBody } from '@/ui/components/ScrollBody';
import { Section } from '@/ui/components/Section';
import { SheetScreen } from '@/ui/components/SheetScreen';

import { CONSTITUENT_COUNT } from '../../engine/constituents';
import { useTideCatalogue } from '../../hooks/useTideCatalogue';
import { formatSmallLength } from '../../tideText';
import { AllowanceNotice } from '../AllowanceNotice';
import { PointAccuracy } from './PointAccuracy';

/** The gauge at Vlissingen was this far below the prediction in 7% of the hours of 2009-2012. */
const VLISSINGEN_SET_DOWN_M = 0.3;

/** Shows the general notes, after the figures of `pointId` where that is a known point. */
export function AccuracyScreen({ pointId }: { pointId?: string }): ReactElement {
  const { t } = useTranslation('accuracy');
  const formatter = useFormatter();
  const { points, getPoint } = useTideCatalogue();
  const point = pointId ? getPoint(pointId) : null;
  const gaugeCount = points.filter(({ method }) => method.startsWith('gauge')).length;
  const counts = [
    { key: 'points', count: points.length },
    { key: 'gauge', count: gaugeCount },
    { key: 'derived', count: points.length - gaugeCount },
    { key: 'compared', count: points.filter(({ accuracy }) => accuracy).length },
  ] as const;
  const height = formatSmallLength(formatter, VLISSINGEN_SET_DOWN_M, 'nearest');
  return (
    <SheetScreen title={t('title')}>
      <ScrollBody>
        {point && <PointAccuracy point={point} />}
        <Section title={t('weather.title')}>
          <ListRow title={t('weather.text', { height })} />
        </Section>
        <AllowanceNotice />
        <Section
          title={t('coverage.title')}
          footer={t('coverage.footer', { constituentCount: CONSTITUENT_COUNT })}
        >
          {counts.map(({ key, count }) => (
            <ListRow key={key} title={t(`coverage.${key}`)} value={String(count)} />
          ))}
        </Section>
        <Section title={t('credits.title')}>
          <ListRow title={t('credits.text')} />
        </Section>
      </ScrollBody>
    </SheetScreen>
  );
}
