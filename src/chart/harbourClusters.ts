import { projectPosition, type WorldPoint } from '@/coastline/mercator';
import { mayHaveTimes, type Harbour } from '@/harbours/harbour';

import { MIN_PIN_RADIUS_PT, type Cluster, type ClusterSpacing } from './clusters';

export interface HarbourItem {
  readonly harbour: Harbour;
  readonly point: WorldPoint;
}

const RING_RADIUS_PT = 22;

export const HARBOUR_SPACING: ClusterSpacing<HarbourItem> = {
  maxRadiusPt: RING_RADIUS_PT,
  getRadiusPt: (members) => (hasStateRing(members) ? RING_RADIUS_PT : MIN_PIN_RADIUS_PT),
};

/** From this many harbours of one area, the area names a cluster better than one town does. */
const MIN_AREA_MEMBER_COUNT = 7;
const MAX_TOWN_LENGTH = 16;

/** Returns the harbours in the order in which they lead clusters and get labels. */
export function rankHarbours(harbours: readonly Harbour[]): HarbourItem[] {
  const harbourCountsByTown = new Map<string, number>();
  for (const town of harbours.map(getTownName)) {
    harbourCountsByTown.set(town, (harbourCountsByTown.get(town) ?? 0) + 1);
  }
  return harbours
    .map((harbour) => {
      const townScore = harbourCountsByTown.get(getTownName(harbour)) ?? 0;
      const timesScore = mayHaveTimes(harbour) ? harbours.length : 0;
      const typeScore = { lock: 1, gate: 1, sill: 0.75, drying: 0 }[harbour.type];
      return { harbour, score: townScore + timesScore + typeScore };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ harbour }) => ({ harbour, point: projectPosition(harbour) }));
}

/** A cluster of harbours with no times is a small pin. Its leader tells, by `rankHarbours`. */
export function hasStateRing(members: readonly HarbourItem[]): boolean {
  return members.length > 1 && mayHaveTimes(members[0].harbour);
}

/** Where only one member has times, a cluster's label can give them. */
export function findSoleTimedHarbour(members: readonly HarbourItem[]): Harbour | null {
  const timedMembers = members.filter(({ harbour }) => mayHaveTimes(harbour));
  return timedMembers.length === 1 ? timedMembers[0].harbour : null;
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
  return town.includes(shortName) || town.length > MAX_TOWN_LENGTH ? shortName : town;
}
