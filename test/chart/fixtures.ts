import { createAccessCalculator } from '@/harbours/accessCalculator';
import { createTideCatalogue } from '@/tides/catalogue';

import { loadHarbours } from '../../scripts/data/loadHarbours';
import { readReferencePoints } from '../../scripts/data/readReferencePoints';

const CATALOGUE = createTideCatalogue(readReferencePoints());

export const HARBOURS = loadHarbours(CATALOGUE);

export function getHarbour(id) {
  return HARBOURS.find((harbour) => harbour.id === id);
}

export function createCalculator() {
  const boat = { draughtM: 1.5, marginM: 0.5 };
  return createAccessCalculator({ boat, catalogue: CATALOGUE, allowance: null });
}
