import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useTideCatalogue } from '@/tides/hooks/useTideCatalogue';
import type { LocalDate } from '@/time/localDate';
import { AppText } from '@/ui/components/AppText';
import { Section } from '@/ui/components/Section';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import type { BoatClearance } from '../../accessWindow';
import type { Harbour } from '../../harbour';
import { describeRules } from '../../ruleText';
import { BerthSection } from './BerthSection';
import { HarbourLinks } from './HarbourLinks';
import { OfficeSection } from './OfficeSection';
import { RequirementSection } from './RequirementSection';
import { SourceSection } from './SourceSection';

interface HarbourFactsProps {
  readonly harbour: Harbour;
  readonly boat: BoatClearance;
  readonly date: LocalDate;
  /** The rules state opening hours, so they are hidden with the times. */
  readonly showsTimes: boolean;
}

/** The reference part of the page, which stays when the subscription has lapsed. */
export function HarbourFacts({ harbour, boat, date, showsTimes }: HarbourFactsProps): ReactElement {
  const { t } = useTranslation('harbours');
  const locale = useLocale();
  const catalogue = useTideCatalogue();
  const ruleTexts = showsTimes
    ? describeRules(locale, harbour, (pointId) => catalogue.getPoint(pointId)?.name)
    : [];
  return (
    <>
      <OfficeSection harbour={harbour} />
      {ruleTexts.length > 0 && (
        <Section title={t('rules.title')}>
          {ruleTexts.map((text) => (
            <View key={text} style={styles.rule}>
              {text.split('\n').map((line) => (
                <AppText key={line}>{line}</AppText>
              ))}
            </View>
          ))}
        </Section>
      )}
      <RequirementSection harbour={harbour} boat={boat} date={date} />
      {(harbour.type === 'drying' || harbour.berthOffsetM !== 0) && (
        <BerthSection harbour={harbour} />
      )}
      <HarbourLinks harbour={harbour} date={date} showsTimes={showsTimes} />
      <SourceSection harbour={harbour} />
      <AppText color="textSecondary" style={styles.caution}>
        {t('caution')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  rule: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: 14 },
  caution: { paddingHorizontal: SPACING.xs },
});
