import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Position } from '@/geo/position';
import { useLocale } from '@/i18n/hooks/useLocale';
import type { Language } from '@/i18n/languages';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { ModalSheet } from '@/ui/components/ModalSheet';
import { useLayout } from '@/ui/hooks/useLayout';
import { GUTTER, SPACING } from '@/ui/theme/metrics';

import { useViewportController } from '../hooks/useViewportController';
import { createLabelSpace } from '../labelPlacement';
import { unprojectPoint } from '../mercator';
import { layOutPlaceLabels, layOutTownLabels, type PlaceLabel } from '../placeLabels';
import { createViewport, DEFAULT_VIEWPORT, isOnChart, type Size, type Viewport } from '../viewport';
import { Attribution } from './Attribution';
import { Crosshair } from './Crosshair';
import { InteractiveCoastlineView } from './InteractiveCoastlineView';
import { PlaceNames } from './PlaceNames';
import { ZoomControl } from './ZoomControl';

interface PinDropSheetProps {
  readonly initialPosition: Position | null;
  onConfirm(position: Position): void;
  onClose(): void;
}

const INITIAL_ZOOM = 11;

/** The user moves the chart under a fixed pin. The sheet is open while it is rendered. */
export function PinDropSheet({ onClose, ...contentProps }: PinDropSheetProps): ReactElement {
  const { t } = useTranslation('coastline');
  return (
    <ModalSheet title={t('pinDrop.title')} isFullHeight onClose={onClose}>
      <PinDropContent {...contentProps} />
    </ModalSheet>
  );
}

function PinDropContent({
  initialPosition,
  onConfirm,
}: Omit<PinDropSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation('coastline');
  const { language, formatter } = useLocale();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  // The chart is as tall as the window and centred in its frame, so it needs no measuring.
  const size: Size = { width: useLayout().screenWidth, height: useWindowDimensions().height };
  const controller = useViewportController(
    initialPosition && isOnChart(initialPosition)
      ? createViewport(initialPosition, INITIAL_ZOOM)
      : DEFAULT_VIEWPORT,
    size,
  );
  const { viewport, liveViewport } = controller;
  const labels = layOutLabels(viewport, size, language);
  return (
    <>
      <View style={styles.frame}>
        <View style={styles.centred}>
          <InteractiveCoastlineView controller={controller}>
            <PlaceNames labels={labels} />
          </InteractiveCoastlineView>
        </View>
        <View style={styles.centred}>
          <Crosshair />
        </View>
        <View style={styles.zoomControl}>
          <ZoomControl controller={controller} focus={{ x: size.width / 2, y: size.height / 2 }} />
        </View>
        <Attribution hasTowns style={styles.attribution} />
      </View>
      <View style={[styles.footer, { paddingBottom }]}>
        <View>
          <AppText variant="label" align="center" aria-live="polite">
            {formatter.formatPosition(unprojectPoint(viewport))}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('pinDrop.hint')}
          </AppText>
        </View>
        <Button
          label={t('pinDrop.confirm')}
          onPress={() => onConfirm(unprojectPoint(liveViewport.get()))}
        />
      </View>
    </>
  );
}

/** This chart has no harbour pins as landmarks, so it names the towns. */
function layOutLabels(viewport: Viewport, size: Size, language: Language): PlaceLabel[] {
  const space = createLabelSpace(size);
  return [
    ...layOutPlaceLabels(viewport, size, language, space),
    ...layOutTownLabels(viewport, size, space),
  ];
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  centred: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  zoomControl: { position: 'absolute', right: GUTTER, bottom: GUTTER },
  attribution: { position: 'absolute', left: SPACING.sm, bottom: SPACING.xs },
  footer: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingTop: SPACING.md },
});
