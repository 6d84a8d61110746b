import { createAccessCalculator } from '@/harbours/accessCalculator';
import { resolveHarbour } from '@/harbours/resolveHarbour';
import { createLocale } from '@/i18n/locale';
import { createTideCatalogue } from '@/tides/catalogue';

import { loadHarbours } from '../../../scripts/data/loadHarbours';
import { readReferencePoints } from '../../../scripts/data/readReferencePoints';
import { FIXTURE_HARBOURS } from './fixtureHarbours';

const catalogue = createTideCatalogue(readReferencePoints());

export const BUNDLED_HARBOURS = loadHarbours(catalogue);

/** `harbourId` names a fixture or a bundled harbour. */
export function createHarbourContext(
  harbourId,
  {
    draughtM = 1.5,
    berthOffsetM = 0,
    allowance = null,
    locale = createLocale('en', 'm', 'Europe/Paris'),
  } = {},
) {
  const record = FIXTURE_HARBOURS.find(({ id }) => id === harbourId);
  const harbour = record
    ? resolveHarbour({ record, berthOffsetM }, catalogue.getPoint)
    : BUNDLED_HARBOURS.find(({ id }) => id === harbourId);
  const model = harbour.referencePointId && catalogue.getModel(harbour.referencePointId);
  const boat = { draughtM, marginM: 0.5 };
  const calculator = createAccessCalculator({ boat, catalogue, allowance });
  return { locale, calculator, harbour, tide: model && { model, allowance } };
}
