import { createTideCatalogue } from '@/tides/catalogue';
import { CONSTITUENTS } from '@/tides/engine/constituents';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/time/durations';

import { readReferencePoints } from '../../scripts/data/readReferencePoints';

export const records = readReferencePoints();
export const catalogue = createTideCatalogue(records);

export function createPeriod(start, hourCount) {
  const startMs = typeof start === 'string' ? Date.parse(start) : start;
  return { startMs, endMs: startMs + hourCount * MS_PER_HOUR };
}

/** Both ends are included. */
export function listMinutes({ startMs, endMs }) {
  const length = (endMs - startMs) / MS_PER_MINUTE + 1;
  return Array.from({ length }, (_, index) => startMs + index * MS_PER_MINUTE);
}

/** S2 has no nodal correction, and with a phase of 0 its high waters are at 00:00 and 12:00 UTC. */
export function createSolarTideRecord({ z0M = 4, amplitudeM = 2, phaseDeg = 0 } = {}) {
  return {
    ...records.find(({ id }) => id === 'fr-brest'),
    z0M,
    amplitudesM: CONSTITUENTS.map(({ name }) => (name === 'S2' ? amplitudeM : 0)),
    phasesDeg: CONSTITUENTS.map(({ name }) => (name === 'S2' ? phaseDeg : 0)),
  };
}
