import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { AppText } from '@/ui/components/AppText';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import type { Accuracy } from '../../referencePointSchema';
import { formatSmallLength, formatTimeError } from '../../tideText';

/** One cycle of springs and neaps has 57 high and low waters. */
const MIN_REPRESENTATIVE_EVENT_COUNT = 57;
const MIN_REPORTED_BIAS_M = 0.02;

export function MeasuredDifference({ accuracy }: { accuracy: Accuracy }): ReactElement {
  const { t } = useTranslation('accuracy');
  const locale = useLocale();
  const { eventCount, timeErrorMin, heightErrorM } = accuracy;
  const formatHeight = (valueM: number): string =>
    formatSmallLength(locale.formatter, valueM, 'up');
  const formatBoth = (statistic: 'rms' | 'max'): string =>
    [
      formatTimeError(locale, timeErrorMin[statistic]),
      ...(heightErrorM ? [formatHeight(heightErrorM[statistic])] : []),
    ].join(' · ');
  const biasM = heightErrorM?.mean ?? 0;
  const sampleKey = eventCount < MIN_REPRESENTATIVE_EVENT_COUNT ? 'shortSample' : 'sample';
  return (
    <Section title={t('difference.title')} footer={t(`difference.${sampleKey}`, { eventCount })}>
      <View style={styles.summary}>
        <AppText color="textSecondary">{t('difference.usual')}</AppText>
        <View style={styles.readings}>
          <Reading label={t('difference.time')} text={formatTimeError(locale, timeErrorMin.p95)} />
          <Reading
            label={t('difference.height')}
            text={heightErrorM ? formatHeight(heightErrorM.p95) : null}
          />
        </View>
      </View>
      <ListRow title={t('difference.typical')} value={formatBoth('rms')} />
      <ListRow title={t('difference.largest')} value={formatBoth('max')} />
      {Math.abs(biasM) >= MIN_REPORTED_BIAS_M && (
        <ListRow
          title={t('difference.bias')}
          value={t(biasM > 0 ? 'difference.moreWater' : 'difference.lessWater', {
            height: formatHeight(Math.abs(biasM)),
          })}
          valueColor={biasM > 0 ? 'warningText' : undefined}
        />
      )}
    </Section>
  );
}

/** `text` is a number and its unit, joined by a no-break space. */
function Reading({ label, text }: { label: string; text: string | null }): ReactElement {
  const { t } = useTranslation('accuracy');
  const [value, unit] = text?.split('\u00a0') ?? [];
  return (
    <View accessible style={styles.reading}>
      {text ? (
        <AppText variant="display">
          {value}
          <AppText variant="label" color="textSecondary">{`\u00a0${unit}`}</AppText>
        </AppText>
      ) : (
        <AppText variant="label" color="warningText">
          {t('difference.notChecked')}
        </AppText>
      )}
      <AppText weight="medium">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, padding: GUTTER },
  readings: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: SPACING.md },
  reading: { flexGrow: 1 },
});
