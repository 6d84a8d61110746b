import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '@/geo/position';
import { useLocale } from '@/i18n/hooks/useLocale';
import { Drawing } from '@/ui/drawings/Drawing';
import { SPACING } from '@/ui/theme/metrics';

import { createCentredBox, createLabelSpace } from '../labelPlacement';
import { projectPosition } from '../mercator';
import { layOutPlaceLabels } from '../placeLabels';
import { convertToScreen, type ScreenPoint, type Size, type Viewport } from '../viewport';
import { Attribution } from './Attribution';
import { CoastlineLayers } from './CoastlineLayers';
import { PlaceName } from './PlaceName';

interface CoastlineViewProps {
  readonly size: Size;
  readonly viewport: Viewport;
  readonly accessibilityLabel: string;
  /** Returns react-native-svg elements, which are drawn over the coastline. */
  children(project: (position: Position) => ScreenPoint): ReactNode;
}

/** The middle of a small map holds the caller's subject, so no place name is put there. */
const SUBJECT_SIZE = { width: 64, height: 64 };

/** A chart that does not move. */
export function CoastlineView({
  size,
  viewport,
  accessibilityLabel,
  children,
}: CoastlineViewProps): ReactElement {
  const { language } = useLocale();
  const subjectBox = createCentredBox({ x: size.width / 2, y: size.height / 2 }, SUBJECT_SIZE);
  const labels = layOutPlaceLabels(viewport, size, language, createLabelSpace(size, [subjectBox]));
  return (
    <View style={size}>
      <Drawing {...size} accessibilityLabel={accessibilityLabel}>
        <CoastlineLayers viewport={viewport} size={size} />
        {labels.map((label) => (
          <PlaceName
            key={label.text}
            label={label}
            centre={convertToScreen(label.point, viewport, size)}
          />
        ))}
        {children((position) => convertToScreen(projectPosition(position), viewport, size))}
      </Drawing>
      <Attribution style={styles.attribution} />
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', right: SPACING.md, bottom: SPACING.xs },
});
