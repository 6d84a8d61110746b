import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n/hooks/useLocale';
import type { LocalDate } from '@/time/localDate';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';

import type { BoatClearance } from '../../accessWindow';
import { isOverDraughtLimit } from '../../dayAccess';
import { LEVEL_FIELDS, type Harbour } from '../../harbour';
import { findSufficientHeightM } from '../../page/sufficientHeight';
import { describeLevel } from '../../ruleText';

interface RequirementSectionProps {
  readonly harbour: Harbour;
  readonly boat: BoatClearance;
  readonly date: LocalDate;
}

/** The levels, the draught and the margin, and the height of tide that they add up to. */
export function RequirementSection({ harbour, boat, date }: RequirementSectionProps): ReactElement {
  const { t } = useTranslation('harbours');
  const locale = useLocale();
  const { formatExactLength } = locale.formatter;
  const { maxDraughtM, berthLevelM, ownFigures, rules, type } = harbour;
  const requiredHeightM = findSufficientHeightM(harbour, boat, date);
  const hasOtherLimits = rules.length > 0 || type === 'lock' || type === 'gate';
  const hasLevel = LEVEL_FIELDS.some((field) => harbour[field]);
  return (
    <Section
      title={t('needs.title')}
      footer={requiredHeightM !== null && hasOtherLimits ? t('needs.mustBeOpen') : undefined}
    >
      {LEVEL_FIELDS.map((field) => {
        const level = harbour[field];
        return (
          level && (
            <ListRow
              key={field}
              title={t(level.datum === 'CD' ? `needs.aboveDatum.${field}` : `needs.level.${field}`)}
              subtitle={ownFigures[field] && t('ownFigure')}
              value={describeLevel(locale, level)}
            />
          )
        );
      })}
      {!hasLevel && (
        <ListRow
          title={t(`needs.level.${type === 'drying' ? 'bottomLevel' : 'sillLevel'}`)}
          value={t('needs.notOnRecord')}
          valueColor="textSecondary"
          onPress={() => router.push({ pathname: '/harbour-figures', params: { id: harbour.id } })}
        />
      )}
      {berthLevelM !== null && (
        <ListRow title={t('needs.berth')} value={formatExactLength(berthLevelM, 'up')} />
      )}
      {maxDraughtM !== undefined && (
        <ListRow
          title={t('needs.maxDraught')}
          value={formatExactLength(maxDraughtM, 'down')}
          valueColor={isOverDraughtLimit(harbour, boat) ? 'closedText' : undefined}
        />
      )}
      <ListRow
        title={t('needs.draught')}
        value={formatExactLength(boat.draughtM, 'up')}
        onPress={openBoat}
      />
      <ListRow
        title={t('needs.margin')}
        value={formatExactLength(boat.marginM, 'up')}
        onPress={openBoat}
      />
      {requiredHeightM !== null && (
        <ListRow
          title={t('needs.tide')}
          value={formatExactLength(requiredHeightM, 'up')}
          isProminent
        />
      )}
    </Section>
  );
}

function openBoat(): void {
  router.push('/boat');
}
