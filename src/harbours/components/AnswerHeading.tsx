import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { estimateTextWidth } from '@/ui/drawings/labelLayout';
import { StatusPin } from '@/ui/drawings/StatusPin';
import { useLayout } from '@/ui/hooks/useLayout';
import { SPACING } from '@/ui/theme/metrics';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import type { HarbourAnswer } from '../page/harbourAnswer';
import { STATUS_TEXT_COLORS } from './statusColors';

interface AnswerHeadingProps {
  readonly answer: HarbourAnswer;
  readonly isCompact?: boolean;
}

const HEADLINE_VARIANTS = ['display', 'headline', 'value'] as const;
const INSET = SPACING.xl;
const PIN_GAP = 10;

export function AnswerHeading({ answer, isCompact = false }: AnswerHeadingProps): ReactElement {
  const { status, hasPin, headline, emphasis, detail, reason } = answer;
  const { fontScale } = useWindowDimensions();
  const pinSize = isCompact ? 24 : 30;
  const textWidth = useLayout().screenWidth - 2 * INSET - (hasPin ? pinSize + PIN_GAP : 0);
  // The largest style that keeps the answer on one line; the smallest one wraps.
  const variant =
    HEADLINE_VARIANTS.slice(isCompact ? 1 : 0).find((candidate) => {
      const { fontSize, letterSpacing, maxFontScale } = TEXT_VARIANTS[candidate];
      const width = estimateTextWidth(headline, fontSize) + letterSpacing * headline.length;
      return width * Math.min(fontScale, maxFontScale) <= textWidth;
    }) ?? 'value';
  return (
    <View style={styles.heading}>
      <View style={styles.headline}>
        {hasPin && <StatusPin status={status} size={pinSize} />}
        <AppText variant={variant} role="heading" style={styles.headlineText}>
          {headline}
        </AppText>
      </View>
      <AppText variant="label" weight="medium">
        {emphasis !== null && (
          <AppText variant="label" weight="bold" color={STATUS_TEXT_COLORS[status]}>
            {emphasis}
          </AppText>
        )}
        {emphasis !== null && detail !== '' ? ` · ${detail}` : detail}
      </AppText>
      {reason !== null && <AppText color="textSecondary">{reason}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: INSET },
  headline: { flexDirection: 'row', alignItems: 'center', gap: PIN_GAP },
  headlineText: { flex: 1 },
});
