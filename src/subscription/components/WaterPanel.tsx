import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Rect } from 'react-native-svg';

import { AppText } from '@/ui/components/AppText';
import { useSvgId } from '@/ui/drawings/useSvgId';
import { VerticalGradient } from '@/ui/drawings/VerticalGradient';
import { useColors } from '@/ui/hooks/useColors';
import { SPACING } from '@/ui/theme/metrics';

interface WaterPanelProps {
  title: string;
  titleVariant?: 'headline' | 'title';
  message: string;
  children?: ReactNode;
}

/** A heading, a message and actions on deep water. */
export function WaterPanel({
  title,
  titleVariant = 'headline',
  message,
  children,
}: WaterPanelProps): ReactElement {
  const colors = useColors();
  const gradientId = useSvgId();
  return (
    <View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <VerticalGradient
              id={gradientId}
              colors={colors.waterGradient}
              topY={0}
              bottomY={100}
            />
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={styles.content}>
        <AppText variant={titleVariant} role="heading" color="onWater" align="center">
          {title}
        </AppText>
        <AppText color="onWater" align="center" style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  message: { marginBottom: SPACING.md },
});
