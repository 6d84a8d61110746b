import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '@/geo/position';
import { useLocale } from '@/i18n/hooks/useLocale';
import { Drawing } from '@/ui/drawings/Drawing';
import { SPACING } from '@/ui/theme/metrics';

import { createCentredBox, createLabelSpace, listInsetBoxes } from '../labelPlacement';
import { projectPosition } from '../mercator';
import { layOutPlaceLabels } from '../placeLabels';
import {
  convertToScreen,
  getInsetCentre,
  type Insets,
  type ScreenPoint,
  type Size,
  type Viewport,
} from '../viewport';
import { Attribution } from './Attribution';
import { CoastlineLayers } from './CoastlineLayers';
import { PlaceName } from './PlaceName';

interface CoastlineViewProps {
  readonly size: Size;
  readonly viewport: Viewport;
  readonly accessibilityLabel: string;
  /** The edges that other views overlap. Place names and the attribution stay out of them. */
  readonly coveredInsets?: Insets;
  /** Returns react-native-svg elements, which are drawn over the coastline. */
  children(project: (position: Position) => ScreenPoint): ReactNode;
}

/** The middle of a small map holds the caller's subject, so no place name is put there. */
const SUBJECT_SIZE = { width: 64, height: 64 };

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** A chart that does not move. */
export function CoastlineView({
  size,
  viewport,
  accessibilityLabel,
  coveredInsets = NO_INSETS,
  children,
}: CoastlineViewProps): ReactElement {
  const { language } = useLocale();
  const subjectBox = createCentredBox(getInsetCentre(size, coveredInsets), SUBJECT_SIZE);
  const space = createLabelSpace(size, [subjectBox, ...listInsetBoxes(size, coveredInsets)]);
  const labels = layOutPlaceLabels(viewport, size, language, space);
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
      <Attribution
        style={[styles.attribution, { right: coveredInsets.right, bottom: coveredInsets.bottom }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', marginRight: SPACING.md, marginBottom: SPACING.xs },
});
