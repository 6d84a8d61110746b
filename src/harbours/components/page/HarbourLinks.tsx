import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';
import type { LocalDate } from '@/time/localDate';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

import type { Harbour } from '../../harbour';
import { listRuleLevels } from '../../rules/ruleTraits';

interface HarbourLinksProps {
  readonly harbour: Harbour;
  readonly date: LocalDate;
  readonly showsTimes: boolean;
}

export function HarbourLinks({ harbour, date, showsTimes }: HarbourLinksProps): ReactElement {
  const { t } = useTranslation('harbours');
  const catalogue = useTideCatalogue();
  const { id, referencePointId, governingLevel, rules } = harbour;
  const dependsOnHeight = governingLevel !== null || rules.flatMap(listRuleLevels).length > 0;
  const point = referencePointId === null ? null : catalogue.getPoint(referencePointId);
  return (
    <Section title={t('links.title')}>
      {point && (
        <ListRow
          icon="water-outline"
          title={t('links.tideTable')}
          value={point.name}
          onPress={() => router.push({ pathname: '/tides', params: { point: point.id, date } })}
        />
      )}
      <ListRow
        icon="navigate-outline"
        title={t('links.passage')}
        onPress={() => router.push({ pathname: '/passage', params: { from: id } })}
      />
      <ListRow
        icon="map-outline"
        title={t('links.chart')}
        onPress={() => router.dismissTo({ pathname: '/', params: { harbour: id } })}
      />
      {showsTimes && dependsOnHeight && (
        <ListRow
          icon="speedometer-outline"
          title={t('links.allowance')}
          onPress={() => router.push('/allowance')}
        />
      )}
      <ListRow
        icon="create-outline"
        title={t('links.figures')}
        onPress={() => router.push({ pathname: '/harbour-figures', params: { id, date } })}
      />
    </Section>
  );
}
