import type { WorldPoint } from '@/coastline/mercator';
import { getWorldSize } from '@/coastline/viewport';

/** One pin of the chart. It stands on its first member, so it is never on blank land. */
export interface Cluster<Item> {
  readonly point: WorldPoint;
  readonly members: readonly Item[];
}

export interface ClusterRadii {
  readonly singlePt: number;
  readonly clusterPt: number;
}

interface MutableCluster<Item> extends Cluster<Item> {
  readonly members: Item[];
}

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
  radii: ClusterRadii,
): Cluster<Item>[] {
  let clusters = items.map((item) => ({ point: item.point, members: [item] }));
  let previousCount;
  // A pin that becomes a cluster grows, and may then overlap one that it had cleared.
  do {
    previousCount = clusters.length;
    clusters = mergeOverlappingClusters(clusters, getWorldSize(zoom), radii);
  } while (clusters.length < previousCount);
  return clusters;
}

function mergeOverlappingClusters<Item>(
  clusters: readonly MutableCluster<Item>[],
  worldSize: number,
  { singlePt, clusterPt }: ClusterRadii,
): MutableCluster<Item>[] {
  const cellSize = (2 * clusterPt) / worldSize;
  const clustersByCell = new Map<number, MutableCluster<Item>[]>();
  const getRadius = ({ members }: Cluster<Item>): number =>
    (members.length > 1 ? clusterPt : singlePt) / worldSize;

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
