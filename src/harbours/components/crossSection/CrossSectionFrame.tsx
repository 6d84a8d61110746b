import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, Rect } from 'react-native-svg';

import { Card } from '@/ui/components/Card';
import { Drawing } from '@/ui/drawings/Drawing';
import { SvgLabel } from '@/ui/drawings/SvgLabel';
import { useSvgId } from '@/ui/drawings/useSvgId';
import { VerticalGradient } from '@/ui/drawings/VerticalGradient';
import { useColors } from '@/ui/hooks/useColors';
import { GUTTER, RADII } from '@/ui/theme/metrics';

import { CROSS_SECTION_HEIGHT } from '../../page/crossSectionLayout';

interface CrossSectionFrameProps {
  readonly width: number;
  readonly title: string;
  readonly subtitle: string;
  readonly accessibilityLabel: string;
  readonly children: ReactNode;
}

const HEADING_WIDTH = 112;

/** The card, its sky and the two-line heading at the top right. */
export function CrossSectionFrame({
  width,
  title,
  subtitle,
  accessibilityLabel,
  children,
}: CrossSectionFrameProps): ReactElement {
  const colors = useColors();
  const skyId = useSvgId();
  const heading = { x: width - GUTTER, size: 15, anchor: 'end', maxWidth: HEADING_WIDTH } as const;
  return (
    <Card style={styles.card}>
      <Drawing width={width} height={CROSS_SECTION_HEIGHT} accessibilityLabel={accessibilityLabel}>
        <Defs>
          <VerticalGradient
            id={skyId}
            colors={[colors.surface, colors.primaryContainer]}
            topY={0}
            bottomY={CROSS_SECTION_HEIGHT * 0.7}
          />
        </Defs>
        <Rect width={width} height={CROSS_SECTION_HEIGHT} fill={`url(#${skyId})`} />
        {children}
        <SvgLabel {...heading} y={27} text={title} color={colors.textPrimary} weight="bold" />
        <SvgLabel
          {...heading}
          y={46}
          text={subtitle}
          color={colors.textSecondary}
          weight="regular"
        />
      </Drawing>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADII.card } });
