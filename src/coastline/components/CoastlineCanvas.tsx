import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/ui/hooks/useColors';

import { buildLandPath, PATH_UNITS_PER_POINT } from '../coastlinePaths';
import { useLiveProjection } from '../hooks/useLiveProjection';
import {
  convertToScreen,
  DEFAULT_VIEWPORT,
  getCanvasSize,
  type Size,
  type Viewport,
} from '../viewport';
import { CoastlineLayers } from './CoastlineLayers';

/** Any fixed viewport serves. One in the middle of the zoom range keeps both scales near 1. */
const REFERENCE_VIEWPORT = DEFAULT_VIEWPORT;
/** The backdrop covers 2^2 times the view's width and height. */
const BACKDROP_ZOOM_OFFSET = 2;

type Transform = [{ translateX: number }, { translateY: number }, { scale: number }];

/** Returns the transform, about the centre, that shows a drawing of `source` as `target`. */
function getTransform(source: Viewport, target: Viewport): Transform {
  'worklet';
  const { x, y } = convertToScreen(source, target, { width: 0, height: 0 });
  return [{ translateX: x }, { translateY: y }, { scale: 2 ** (target.zoom - source.zoom) }];
}

/**
 * Draws the coast for `viewport` and moves the drawing with the live viewport.
 *
 * The UI thread transforms from the reference viewport to the live one; React transforms from the
 * drawn viewport to the reference. A new drawing and its transform therefore arrive in one commit,
 * and no frame shows one without the other.
 */
export function CoastlineCanvas({ viewport }: { readonly viewport: Viewport }): ReactElement {
  const { liveViewport, size } = useLiveProjection();
  const { landFill } = useColors();
  const liveStyle = useAnimatedStyle(() => ({
    transform: getTransform(REFERENCE_VIEWPORT, liveViewport.get()),
  }));
  const canvasSize = getCanvasSize(size);
  const backdropViewport = { ...viewport, zoom: viewport.zoom - BACKDROP_ZOOM_OFFSET };
  return (
    <Animated.View aria-hidden style={[styles.layer, liveStyle]}>
      {/* Coarse land, which shows where a fast gesture outruns the detailed drawing. */}
      <View style={getDrawingStyle(backdropViewport, size, size)}>
        <Svg {...size}>
          <Path
            d={buildLandPath(backdropViewport, size)}
            fill={landFill}
            transform={`scale(${1 / PATH_UNITS_PER_POINT})`}
          />
        </Svg>
      </View>
      <View style={getDrawingStyle(viewport, canvasSize, size)}>
        <Svg {...canvasSize}>
          <CoastlineLayers viewport={viewport} size={canvasSize} />
        </Svg>
      </View>
    </Animated.View>
  );
}

function getDrawingStyle(viewport: Viewport, drawingSize: Size, viewSize: Size): ViewStyle {
  return {
    ...drawingSize,
    position: 'absolute',
    left: (viewSize.width - drawingSize.width) / 2,
    top: (viewSize.height - drawingSize.height) / 2,
    transform: getTransform(viewport, REFERENCE_VIEWPORT),
  };
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
