import { createAccessCalculator } from '@/harbours/accessCalculator';
import { createHarbourCalendar } from '@/harbours/harbourCalendar';
import { harbourRecordSchema } from '@/harbours/harbourSchema';
import { createOwnEntry } from '@/harbours/ownFigures';
import { resolveHarbour } from '@/harbours/resolveHarbour';
import { createTideCatalogue } from '@/tides/catalogue';
import { findTideExtremes } from '@/tides/extremes';
import { getDayInterval, getUtcOffsetMs } from '@/time/zones';

import { readReferencePoints } from '../../../scripts/data/readReferencePoints';

export const TIME_ZONE = 'Europe/Paris';
export const catalogue = createTideCatalogue(readReferencePoints());
export const saintMalo = catalogue.getModel('fr-saint-malo');

export function createLevel(heightM, datum = 'CD') {
  return { heightM, datum };
}

/** A lock on the tide of Saint-Malo, unless `fields` says otherwise. */
export function createRecord(fields = {}) {
  return harbourRecordSchema.parse({
    id: 'test-harbour',
    name: 'Test harbour',
    region: 'channel_fr',
    type: 'lock',
    lat: 48.64,
    lon: -2.03,
    referencePointId: 'fr-saint-malo',
    confidence: 'unsourced',
    sources: [],
    ...fields,
  });
}

export function createHarbour(fields = {}, { calendar, figures, berthOffsetM } = {}) {
  const inputs = {
    record: createRecord(fields),
    origin: 'bundled',
    calendar:
      calendar &&
      createHarbourCalendar(calendar.firstDate, calendar.lastDate, () => calendar.entries),
  };
  const ownEntry = figures && createOwnEntry(inputs, figures);
  return resolveHarbour({ ...inputs, ownEntry, berthOffsetM }, catalogue.getPoint);
}

export function createRuleHarbour(...rules) {
  return createHarbour({ rules });
}

export function createCalculator({ draughtM = 1.5, marginM = 0.5, allowance = null } = {}) {
  return createAccessCalculator({ boat: { draughtM, marginM }, catalogue, allowance });
}

export function getDays(date, dayCount = 1) {
  return getDayInterval(date, TIME_ZONE, dayCount);
}

export function findWindows(harbour, date, dayCount = 1) {
  return createCalculator().findAccessWindows(harbour, getDays(date, dayCount));
}

export function getState(harbour, time) {
  return createCalculator().getState(harbour, Date.parse(time));
}

export function listHighWaters(date, model = saintMalo, dayCount = 1) {
  return findTideExtremes(model, getDays(date, dayCount)).filter(({ kind }) => kind === 'high');
}

/** `MM-DD HH:MM` in France. */
export function formatLocal(timeMs) {
  const localMs = timeMs + getUtcOffsetMs(timeMs, TIME_ZONE);
  return new Date(localMs).toISOString().slice(5, 16).replace('T', ' ');
}

export function formatWindows(windows) {
  return windows.map(({ startMs, endMs }) => `${formatLocal(startMs)} to ${formatLocal(endMs)}`);
}
