import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/i18n/hooks/useLocale';
import { useNowMs } from '@/time/hooks/useClock';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { getGroundingInterval } from '../../groundings';
import type { KeelState } from '../../keelForecast';
import type { KeelSite } from '../../keelSite';
import { describeGrounding, describeMargin, type GroundingFigure } from '../../text/groundingText';
import { GroundingBar } from './GroundingBar';

interface GroundingCardProps {
  readonly site: KeelSite;
  readonly state: KeelState;
}

const DURATION_INDEX = 1;
/** A longer value, such as "12 d 23 h", needs a smaller style to fit a third of the card. */
const MAX_LARGE_VALUE_LENGTH = 7;

/** The current or next grounding, and when the margin is reached. */
export function GroundingCard({ site, state }: GroundingCardProps): ReactElement | null {
  const locale = useLocale();
  const { isCramped } = useLayout();
  const context = { timeZone: site.timeZone, nowMs: useNowMs() };
  const { grounding, timeMs } = state;
  if (!grounding && site.marginM === 0) return null;
  return (
    <Card style={styles.card}>
      {grounding && (
        <>
          <View style={isCramped ? styles.rows : styles.columns}>
            {describeGrounding(locale, grounding, context).map((figure, index) => (
              <Figure key={index} figure={figure} isDuration={index === DURATION_INDEX} />
            ))}
          </View>
          <GroundingBar grounding={getGroundingInterval(grounding)} markerMs={timeMs} />
        </>
      )}
      {site.marginM > 0 && (
        <AppText color="textSecondary" align={isCramped ? 'left' : 'center'}>
          {describeMargin(locale, state, site.marginM, context)}
        </AppText>
      )}
    </Card>
  );
}

function Figure({
  figure,
  isDuration,
}: {
  figure: GroundingFigure;
  isDuration: boolean;
}): ReactElement {
  const { isCramped } = useLayout();
  const { label, value, caption } = figure;
  const align = isCramped ? 'left' : 'center';
  return (
    <View
      accessible
      accessibilityLabel={[label, value, caption].filter(Boolean).join(' ')}
      style={!isCramped && styles.column}
    >
      <AppText color="textSecondary" align={align}>
        {label}
      </AppText>
      <AppText
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'title' : 'value'}
        color={isDuration ? 'warningText' : 'textPrimary'}
        align={align}
        style={styles.value}
      >
        {value}
      </AppText>
      {caption !== '' && (
        <AppText weight="medium" align={align}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  columns: { flexDirection: 'row' },
  rows: { gap: SPACING.sm },
  column: { flex: 1 },
  value: { lineHeight: 30 },
});
