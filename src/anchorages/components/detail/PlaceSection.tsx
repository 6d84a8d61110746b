import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOnChart } from '@/coastline/viewport';
import { computeDistanceNm, type Position } from '@/geo/position';
import { useLocale } from '@/i18n/hooks/useLocale';
import { AccuracyRow } from '@/tides/components/AccuracyRow';
import type { ReferencePoint } from '@/tides/referencePointSchema';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

import { describeDistance } from '../../text/pointText';
import { PositionMap } from '../PositionMap';

interface PlaceSectionProps {
  readonly position: Position;
  readonly point: ReferencePoint | null;
}

export function PlaceSection({ position, point }: PlaceSectionProps): ReactElement {
  const { t } = useTranslation('anchorages');
  const locale = useLocale();
  return (
    <Section title={t('position.title')}>
      {isOnChart(position) && <PositionMap position={position} />}
      <ListRow title={locale.formatter.formatPosition(position)} />
      {point && (
        <ListRow
          title={t('point.title')}
          subtitle={`${point.name} · ${describeDistance(locale, computeDistanceNm(position, point))}`}
          onPress={() => router.push({ pathname: '/tides', params: { point: point.id } })}
        />
      )}
      {point && <AccuracyRow pointId={point.id} />}
    </Section>
  );
}
