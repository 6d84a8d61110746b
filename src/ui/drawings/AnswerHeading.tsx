import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../components/AppText';
import { useLayout } from '../hooks/useLayout';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { TEXT_VARIANTS } from '../theme/typography';
import { estimateTextWidth } from './labelLayout';
import { StatusPin, type PinStatus } from './StatusPin';

interface AnswerHeadingProps {
  readonly headline: string;
  readonly pinStatus?: PinStatus;
  /** The bold start of the second line. */
  readonly emphasis: string | null;
  readonly emphasisColor: ColorName;
  readonly detail: string;
  readonly reason?: string | null;
  readonly isCompact?: boolean;
}

const HEADLINE_VARIANTS = ['display', 'headline', 'value'] as const;
const INSET = SPACING.xl;
const PIN_GAP = 10;

/** The answer at the top of a page, at the full width of the screen. */
export function AnswerHeading({
  headline,
  pinStatus,
  emphasis,
  emphasisColor,
  detail,
  reason = null,
  isCompact = false,
}: AnswerHeadingProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const pinSize = isCompact ? 24 : 30;
  const textWidth = useLayout().screenWidth - 2 * INSET - (pinStatus ? pinSize + PIN_GAP : 0);
  const variants = HEADLINE_VARIANTS.slice(isCompact ? 1 : 0);
  const largest = TEXT_VARIANTS[variants[0]];
  const minHeight = largest.lineHeight * Math.min(fontScale, largest.maxFontScale);
  // The largest style that keeps the answer on one line; the smallest one wraps.
  const variant =
    variants.find((candidate) => {
      const { fontSize, letterSpacing, maxFontScale } = TEXT_VARIANTS[candidate];
      const width = estimateTextWidth(headline, fontSize) + letterSpacing * headline.length;
      return width * Math.min(fontScale, maxFontScale) <= textWidth;
    }) ?? 'value';
  return (
    <View style={styles.heading}>
      <View style={[styles.headline, { minHeight }]}>
        {pinStatus && <StatusPin status={pinStatus} size={pinSize} />}
        <AppText variant={variant} role="heading" style={styles.headlineText}>
          {headline}
        </AppText>
      </View>
      <AppText variant="label" weight="medium">
        {emphasis !== null && (
          <AppText variant="label" weight="bold" color={emphasisColor}>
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
