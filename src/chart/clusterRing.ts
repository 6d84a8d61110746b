import type { PinStatus } from '@/ui/drawings/StatusPin';

import { findPhase, type DayStates } from './dayStates';
import type { HarbourItem } from './harbourClusters';

export type StatusCounts = Readonly<Record<PinStatus, number>>;

export const RING_RADIUS = 17;

/** With more harbours than this, the segments are too short to separate and join into arcs. */
const MAX_SEGMENT_COUNT = 14;
const SEGMENT_GAP_RADIANS = 0.13;

export function countStatus(
  dayStates: DayStates | null,
  members: readonly HarbourItem[],
  timeMs: number,
  status: PinStatus,
): number {
  let count = 0;
  for (const { harbour } of members) {
    if (findPhase(dayStates, harbour, timeMs)?.state.status === status) count++;
  }
  return count;
}

/** Returns one path for each status, clockwise from the top, with one segment for each harbour. */
export function buildRingPaths(counts: StatusCounts): Record<PinStatus, string> {
  const totalCount = counts.open + counts.closed + counts.noTimes;
  const segmentAngle = (2 * Math.PI) / totalCount;
  const gap = totalCount > MAX_SEGMENT_COUNT ? 0 : SEGMENT_GAP_RADIANS;

  function buildSegments(firstIndex: number, segmentCount: number): string {
    const segments = Array.from({ length: segmentCount }, (_, index) => {
      const startAngle = (firstIndex + index) * segmentAngle + gap / 2;
      const start = index > 0 && gap === 0 ? '' : `M${formatRingPoint(startAngle)}`;
      const end = formatRingPoint(startAngle + segmentAngle - gap);
      return `${start}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end}`;
    });
    return segments.join('');
  }

  return {
    open: buildSegments(0, counts.open),
    closed: buildSegments(counts.open, counts.closed),
    noTimes: buildSegments(counts.open + counts.closed, counts.noTimes),
  };
}

function formatRingPoint(angle: number): string {
  const x = RING_RADIUS * Math.sin(angle);
  const y = -RING_RADIUS * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
