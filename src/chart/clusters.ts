import type { WorldPoint } from '@/coastline/mercator';
import { getWorldSize } from '@/coastline/viewport';

/** One pin of the chart. It stands on its first member, so it is never on blank land. */
export interface Cluster<Item> {
  readonly point: WorldPoint;
  readonly members: readonly Item[];
}

/** The distance, in points, that a pin keeps free around its centre. */
export interface ClusterSpacing<Item> {
  readonly maxRadiusPt: number;
  getRadiusPt(members: readonly Item[]): number;
}

interface MutableCluster<Item> extends Cluster<Item> {
  readonly members: Item[];
}

/** Two pins 32 points apart keep their centres out of each other's 44-point touch target. */
export const MIN_PIN_RADIUS_PT = 16;

/** Clusters change only at these steps of the zoom, so a pan or a slight pinch keeps them. */
const ZOOM_STEP = 0.25;
/** More than the number of grid rows at the closest zoom. */
const CELL_KEY_STRIDE = 2 ** 20;

export function getClusterZoom(zoom: number): number {
  return Math.floor(zoom / ZOOM_STEP) * ZOOM_STEP;
}

/** Merges pins until none overlap. An earlier item absorbs a later one. Linear in `items`. */
export function buildClusters<Item extends { readonly point: WorldPoint }>(
  items: readonly Item[],
  zoom: number,
  spacing: ClusterSpacing<Item>,
): Cluster<Item>[] {
  let clusters = items.map((item) => ({ point: item.point, members: [item] }));
  let previousCount;
  // A pin that becomes a cluster grows, and may then overlap one that it had cleared.
  do {
    previousCount = clusters.length;
    clusters = mergeOverlappingClusters(clusters, getWorldSize(zoom), spacing);
  } while (clusters.length < previousCount);
  return clusters;
}

function mergeOverlappingClusters<Item>(
  clusters: readonly MutableCluster<Item>[],
  worldSize: number,
  { maxRadiusPt, getRadiusPt }: ClusterSpacing<Item>,
): MutableCluster<Item>[] {
  const cellSize = (2 * maxRadiusPt) / worldSize;
  const clustersByCell = new Map<number, MutableCluster<Item>[]>();
  const getRadius = ({ members }: Cluster<Item>): number => getRadiusPt(members) / worldSize;

  function findNearestOverlap(
    cluster: Cluster<Item>,
    cellKey: number,
  ): MutableCluster<Item> | undefined {
    const radius = getRadius(cluster);
    let nearest;
    let nearestDistance = Infinity;
    for (let column = -1; column <= 1; column++) {
      for (let row = -1; row <= 1; row++) {
        const neighbours = clustersByCell.get(cellKey + column * CELL_KEY_STRIDE + row);
        if (!neighbours) continue;
        for (const other of neighbours) {
          const { x, y } = other.point;
          const distance = Math.hypot(x - cluster.point.x, y - cluster.point.y);
          if (distance < nearestDistance && distance < radius + getRadius(other)) {
            nearest = other;
            nearestDistance = distance;
          }
        }
      }
    }
    return nearest;
  }

  return clusters.filter((cluster) => {
    const { x, y } = cluster.point;
    const cellKey = Math.floor(x / cellSize) * CELL_KEY_STRIDE + Math.floor(y / cellSize);
    const target = findNearestOverlap(cluster, cellKey);
    if (target) target.members.push(...cluster.members);
    else clustersByCell.set(cellKey, [...(clustersByCell.get(cellKey) ?? []), cluster]);
    return !target;
  });
}
