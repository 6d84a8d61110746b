import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlassSurface } from '@/ui/components/GlassSurface';
import { IconButton } from '@/ui/components/IconButton';
import { useColors } from '@/ui/hooks/useColors';
import { RADII } from '@/ui/theme/metrics';

import type { ViewportController } from '../hooks/useViewportController';
import { clampZoom, zoomViewport, type ScreenPoint } from '../viewport';

interface ZoomControlProps {
  readonly controller: ViewportController;
  /** The point of the view that stays still. */
  readonly focus: ScreenPoint;
}

export function ZoomControl({ controller, focus }: ZoomControlProps): ReactElement {
  const { t } = useTranslation('coastline');
  const backgroundColor = useColors().divider;
  const { viewport, liveViewport, size, moveTo } = controller;

  function changeZoom(zoomChange: number): void {
    moveTo(zoomViewport(liveViewport.get(), zoomChange, focus, size));
  }

  function isAtLimit(zoomChange: number): boolean {
    return clampZoom(viewport.zoom + zoomChange, size) === viewport.zoom;
  }

  return (
    <GlassSurface style={styles.capsule}>
      <IconButton
        icon="add"
        background="none"
        accessibilityLabel={t('zoomIn')}
        isDisabled={isAtLimit(1)}
        onPress={() => changeZoom(1)}
      />
      <View style={[styles.divider, { backgroundColor }]} />
      <IconButton
        icon="remove"
        background="none"
        accessibilityLabel={t('zoomOut')}
        isDisabled={isAtLimit(-1)}
        onPress={() => changeZoom(-1)}
      />
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  capsule: { alignItems: 'center', borderRadius: RADII.round },
  divider: { width: 26, height: 1 },
});
