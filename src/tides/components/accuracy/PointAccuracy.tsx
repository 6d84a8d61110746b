import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { AppText } from '@/ui/components/AppText';
import { ListRow } from '@/ui/components/ListRow';
import { Notice } from '@/ui/components/Notice';
import { Section } from '@/ui/components/Section';
import { SPACING } from '@/ui/theme/metrics';

import type { ReferencePoint } from '../../referencePointSchema';
import { describeAccuracy } from '../../tideText';
import { MeasuredDifference } from './MeasuredDifference';

export function PointAccuracy({ point }: { point: ReferencePoint }): ReactElement {
  const { t } = useTranslation('accuracy');
  const locale = useLocale();
  const { name, accuracy, caveats, method } = point;
  return (
    <>
      <AppText variant="title" role="heading" style={styles.name}>
        {name}
      </AppText>
      {accuracy?.kind !== 'independent' && (
        <Notice
          title={describeAccuracy(locale, accuracy)}
          message={t(accuracy ? 'fittedAdvice' : 'uncheckedAdvice')}
        />
      )}
      {accuracy && <MeasuredDifference accuracy={accuracy} />}
      {caveats.map((caveat) => (
        <Notice key={caveat} icon="information-circle" message={t(`caveat.${caveat}`)} />
      ))}
      <Section title={t('methodTitle')}>
        <ListRow title={t(`method.${method}`)} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ name: { paddingHorizontal: SPACING.xs } });
