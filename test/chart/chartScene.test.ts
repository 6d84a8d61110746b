import { ANCHORAGE_SPACING, buildChartScene } from '@/chart/chartScene';
import { buildClusters, getClusterZoom } from '@/chart/clusters';
import { HARBOUR_SPACING, rankHarbours } from '@/chart/harbourClusters';
import { createCentredBox } from '@/coastline/labelPlacement';
import { projectPosition } from '@/coastline/mercator';
import { convertToScreen, createViewport, DEFAULT_VIEWPORT } from '@/coastline/viewport';
import { hasBoxOverlap } from '@/ui/drawings/labelLayout';

import { getHarbour, HARBOURS } from './fixtures';

const SIZE = { width: 390, height: 844 };

function buildScene({ viewport = DEFAULT_VIEWPORT, anchorages = [], ...inputs }) {
  const zoom = getClusterZoom(viewport.zoom);
  const items = anchorages.map((anchorage) => ({ anchorage, point: projectPosition(anchorage) }));
  return buildChartScene({
    viewport,
    size: SIZE,
    language: 'en',
    harbourClusters: buildClusters(rankHarbours(HARBOURS), zoom, HARBOUR_SPACING),
    anchorageClusters: buildClusters(items, zoom, ANCHORAGE_SPACING),
    selectedHarbour: null,
    controlBoxes: [],
    getDetailWidth: (harbour) => (harbour.noTimesReason ? null : 100),
    ...inputs,
  });
}

function listLabelBoxes({ harbourPins, placeLabels }, viewport) {
  const pinLabelBoxes = harbourPins
    .filter(({ label }) => label)
    .map(({ cluster, label }) => {
      const { x, y } = convertToScreen(cluster.point, viewport, SIZE);
      const [left, top] = [x + label.left, y + label.top];
      return { left, top, right: left + label.width, bottom: top + label.height };
    });
  const placeBoxes = placeLabels.map(({ point, size }) =>
    createCentredBox(convertToScreen(point, viewport, SIZE), size),
  );
  return [...pinLabelBoxes, ...placeBoxes];
}

describe.each([
  ['the Gulf of Saint-Malo', DEFAULT_VIEWPORT],
  ['Zeeland', createViewport({ lat: 51.5, lon: 4 }, 9)],
  ['the Pertuis', createViewport({ lat: 46, lon: -1.2 }, 9.5)],
])('in %s', (_name, viewport) => {
  const scene = buildScene({ viewport });
  const boxes = listLabelBoxes(scene, viewport);

  test('no label overlaps another', () => {
    const overlapping = boxes.filter((box, index) =>
      boxes.slice(0, index).some((other) => hasBoxOverlap(box, other)),
    );

    expect(boxes.length).toBeGreaterThan(8);
    expect(overlapping).toEqual([]);
  });

  test('no label covers a pin', () => {
    const pinBoxes = scene.harbourPins.map(({ cluster }) =>
      createCentredBox(convertToScreen(cluster.point, viewport, SIZE), { width: 14, height: 14 }),
    );

    expect(boxes.filter((box) => pinBoxes.some((pin) => hasBoxOverlap(box, pin)))).toEqual([]);
  });
});

test('with no room for labels, every pin stays', () => {
  const controlBoxes = [{ left: -999, top: -999, right: 1999, bottom: 1999 }];

  const { harbourPins } = buildScene({ controlBoxes });

  expect(harbourPins.map(({ label }) => label)).toEqual(buildScene({}).harbourPins.map(() => null));
});

test('the selected pin keeps the other harbours of its cluster within reach', () => {
  const { selectedPin } = buildScene({ selectedHarbour: getHarbour('erquy') });

  const ids = selectedPin.cluster.members.map(({ harbour }) => harbour.id);

  expect(ids).toEqual(['erquy', 'dahouet', 'erquy-les-hopitaux']);
});

test('1,000 anchorages on one screen make fewer than 60 pins', () => {
  const anchorages = Array.from({ length: 1000 }, (_, index) => ({
    name: `Anchorage ${index}`,
    lat: 48.95 + Math.sin(index),
    lon: -2.33 + Math.cos(index * 7.3),
  }));

  expect(buildScene({ anchorages }).anchoragePins.length).toBeLessThan(60);
});

test('the name of a sea is in the language of the app', () => {
  const viewport = createViewport({ lat: 53, lon: 3 }, 7);

  const { placeLabels } = buildScene({ viewport, language: 'nl' });

  expect(placeLabels.map(({ text }) => text)).toContain('Noordzee');
});
