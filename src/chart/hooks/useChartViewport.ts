import { useEffect, useEffectEvent } from 'react';

import {
  useViewportController,
  type ViewportController,
} from '@/coastline/hooks/useViewportController';
import { projectPosition } from '@/coastline/mercator';
import { fitViewport, type Insets, type Size } from '@/coastline/viewport';
import type { Harbour } from '@/harbours/harbour';
import { useHarbours } from '@/harbours/hooks/useHarbours';
import { useLocale } from '@/i18n/hooks/useLocale';

import { findRevealingViewport, getHomeArea } from '../chartMoves';
import { useChartStore } from './useChartStore';

/** Starts where the chart was left, and brings the selected harbour into the uncovered area. */
export function useChartViewport(
  size: Size,
  insets: Insets,
  selectedHarbour: Harbour | null,
): ViewportController {
  const store = useChartStore();
  const harbours = useHarbours();
  const { language } = useLocale();
  const controller = useViewportController(
    store.getViewport() ?? fitViewport(getHomeArea(language), size, insets),
    size,
    store.saveViewport,
  );

  const revealSelection = useEffectEvent(() => {
    if (!selectedHarbour) return;
    const neighbours = harbours.filter(({ id }) => id !== selectedHarbour.id).map(projectPosition);
    const viewport = controller.liveViewport.get();
    const point = projectPosition(selectedHarbour);
    const target = findRevealingViewport(point, neighbours, viewport, size, insets);
    if (target) controller.moveTo(target);
  });
  const selectedId = selectedHarbour?.id;
  useEffect(() => revealSelection(), [selectedId, insets.bottom, insets.left]);

  return controller;
}
