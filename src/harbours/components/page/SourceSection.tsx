import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { AccuracyRow } from '@/tides/components/AccuracyRow';
import { ListRow } from '@/ui/components/ListRow';
import { Section } from '@/ui/components/Section';
import { useColors } from '@/ui/hooks/useColors';
import type { ColorName } from '@/ui/theme/colors';

import type { Harbour } from '../../harbour';
import { buildSourceRows } from '../../page/sourceRows';

interface Grade {
  readonly barCount: number;
  readonly color: ColorName;
}

const GRADES: Record<Harbour['confidence'], Grade> = {
  official: { barCount: 3, color: 'openText' },
  guide: { barCount: 2, color: 'textPrimary' },
  informal: { barCount: 1, color: 'warningText' },
  unsourced: { barCount: 0, color: 'warningText' },
};

const BAR_HEIGHTS = [6, 10, 14];
/** A longer citation goes under its title instead of beside it. */
const MAX_INLINE_CITATION_LENGTH = 24;

export function SourceSection({ harbour }: { readonly harbour: Harbour }): ReactElement {
  const { t } = useTranslation('harbours');
  const locale = useLocale();
  const { confidence, origin, referencePointId } = harbour;
  return (
    <Section title={t('source.title')}>
      {buildSourceRows(locale, harbour).map(({ title, citation }) =>
        citation.length > MAX_INLINE_CITATION_LENGTH ? (
          <ListRow key={title} title={title} subtitle={citation} />
        ) : (
          <ListRow key={title} title={title} value={citation} />
        ),
      )}
      {origin === 'own' ? (
        <ListRow title={t('source.record')} value={t('source.own')} />
      ) : (
        <ListRow
          title={t('source.confidence')}
          value={t(`source.grade.${confidence}`)}
          valueColor={GRADES[confidence].color}
          trailing={<GradeBars {...GRADES[confidence]} />}
        />
      )}
      {referencePointId !== null && <AccuracyRow pointId={referencePointId} />}
    </Section>
  );
}

function GradeBars({ barCount, color }: Grade): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[
            styles.bar,
            { height, backgroundColor: colors[index < barCount ? color : 'divider'] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2 },
});
