import { projectPosition, type WorldPoint } from '@/coastline/mercator';
import type { Harbour } from '@/harbours/harbour';

import type { Cluster, ClusterRadii } from './clusters';

export interface HarbourItem {
  readonly harbour: Harbour;
  readonly point: WorldPoint;
}

/** Two pins 32 points apart keep their centres out of each other's 44-point touch target. */
export const HARBOUR_RADII: ClusterRadii = { singlePt: 16, clusterPt: 23 };

/** From this many harbours of one area, the area names a cluster better than one town does. */
const MIN_AREA_MEMBER_COUNT = 7;

/** Returns the harbours in the order in which they lead clusters and get labels. */
export function rankHarbours(harbours: readonly Harbour[]): HarbourItem[] {
  const harbourCountsByTown = new Map<string, number>();
  for (const town of harbours.map(getTownName)) {
    harbourCountsByTown.set(town, (harbourCountsByTown.get(town) ?? 0) + 1);
  }
  return harbours
    .map((harbour) => {
      const townScore = harbourCountsByTown.get(getTownName(harbour)) ?? 0;
      const timesScore = harbour.noTimesReason ? 0 : 1.5;
      const typeScore = { lock: 1, gate: 1, sill: 0.75, drying: 0 }[harbour.type];
      return { harbour, score: townScore + timesScore + typeScore };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ harbour }) => ({ harbour, point: projectPosition(harbour) }));
}

export function getClusterName({ members }: Cluster<HarbourItem>): string {
  const leader = members[0].harbour;
  const areaMemberCount = members.filter(({ harbour }) => harbour.area === leader.area).length;
  const isArea = areaMemberCount >= Math.max(MIN_AREA_MEMBER_COUNT, members.length * 0.75);
  return isArea && leader.area ? leader.area : getTownName(leader);
}

/** A name has the form "Town (basin)" where a town has several harbours. */
function getTownName({ name, shortName }: Harbour): string {
  const [town] = name.split(' (');
  return town.includes(shortName) ? shortName : town;
}
