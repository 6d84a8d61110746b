import * as fc from 'fast-check';

import { findExpandedViewport, findRevealingViewport } from '@/chart/chartMoves';
import { buildRingPaths } from '@/chart/clusterRing';
import { buildClusters, getClusterZoom } from '@/chart/clusters';
import { getClusterName, HARBOUR_SPACING, rankHarbours } from '@/chart/harbourClusters';
import { projectPosition } from '@/coastline/mercator';
import { convertToScreen, DEFAULT_VIEWPORT, getWorldSize } from '@/coastline/viewport';

import { getHarbour, HARBOURS } from './fixtures';

const ITEMS = rankHarbours(HARBOURS);
const PHONE = { width: 390, height: 844 };
const INSETS = { top: 100, right: 0, bottom: 450, left: 0 };

function assertAtAnyZoom(checkClusters) {
  const zooms = fc.integer({ min: 18, max: 48 }).map((quarterCount) => quarterCount / 4);
  fc.assert(
    fc.property(zooms, (zoom) => checkClusters(buildClusters(ITEMS, zoom, HARBOUR_SPACING), zoom)),
    { seed: 3, numRuns: 20 },
  );
}

test('every harbour is in exactly one pin', () => {
  const expectedIds = HARBOURS.map(({ id }) => id).sort();

  assertAtAnyZoom((clusters) => {
    const ids = clusters.flatMap(({ members }) => members.map(({ harbour }) => harbour.id));
    expect(ids.sort()).toEqual(expectedIds);
  });
});

test('no two pins overlap', () => {
  const { getRadiusPt } = HARBOUR_SPACING;

  assertAtAnyZoom((clusters, zoom) => {
    const hasOverlap = (first, second) =>
      Math.hypot(first.point.x - second.point.x, first.point.y - second.point.y) *
        getWorldSize(zoom) <
      getRadiusPt(first.members) + getRadiusPt(second.members);
    const overlapping = clusters.filter((first, index) =>
      clusters.slice(0, index).some((second) => hasOverlap(first, second)),
    );
    expect(overlapping).toEqual([]);
  });
});

test('a cluster that holds a harbour with times is led by one', () => {
  const hasTimes = ({ harbour }) => harbour.noTimesReason === null;

  assertAtAnyZoom((clusters) => {
    const leaders = clusters
      .filter(({ members }) => members.some(hasTimes))
      .map(({ members }) => members[0]);
    expect(leaders.every(hasTimes)).toBe(true);
  });
});

test('clusters are named after their island or their main town', () => {
  const clusters = buildClusters(ITEMS, getClusterZoom(DEFAULT_VIEWPORT.zoom), HARBOUR_SPACING);

  expect(clusters.map(getClusterName)).toEqual(
    expect.arrayContaining(['Guernsey', 'Jersey', 'Saint-Malo', 'Paimpol']),
  );
});

test('expanding a cluster splits it', () => {
  const members = ITEMS.filter(({ harbour }) => harbour.area === 'Jersey');

  const { zoom } = findExpandedViewport(members, HARBOUR_SPACING, 7, PHONE, INSETS);

  expect(buildClusters(members, getClusterZoom(zoom), HARBOUR_SPACING).length).toBeGreaterThan(1);
});

test('harbours at one position cannot be expanded', () => {
  const members = [ITEMS[0], { ...ITEMS[1], point: ITEMS[0].point }];

  expect(findExpandedViewport(members, HARBOUR_SPACING, 7, PHONE, INSETS)).toBeNull();
});

test('a selected pin under the sheet moves to the middle of the uncovered chart', () => {
  const point = projectPosition(getHarbour('dahouet'));

  const viewport = findRevealingViewport(point, [], DEFAULT_VIEWPORT, PHONE, INSETS);

  expect(convertToScreen(point, viewport, PHONE).y).toBeCloseTo(247);
});

test('a selected pin that is already clear does not move the chart', () => {
  const point = projectPosition({ lat: 49.5, lon: -2.3 });

  expect(findRevealingViewport(point, [], DEFAULT_VIEWPORT, PHONE, INSETS)).toBeNull();
});

test('a ring has one segment for each harbour', () => {
  const { open, closed, noTimes } = buildRingPaths({ open: 3, closed: 0, noTimes: 4 });

  expect([open, closed, noTimes].map((path) => path.split('M').length - 1)).toEqual([3, 0, 4]);
});
