import { screen } from 'expo-router/testing-library';

import { predictHeight } from '@/tides/heights';

import { FIXTURE_FILES } from '../harbours/screens/fixtureHarbours';
import { renderApp } from '../support/renderApp';

/** Sill 2.0 m, draught 1.5 m and margin 0.5 m. */
const REQUIRED_HEIGHT_M = 4;
const WINDOW_PATTERN = /^(Thu )?(\d\d:\d\d) – (\d\d:\d\d)$/;
/** One minute of inward rounding, and one for the engine's height tolerance. */
const TOLERANCE_MS = 2 * 60_000;
const DAY_MS = 86_400_000;

/** Opens the sill harbour on Friday 4 June 2027 and reads the windows off the screen. */
async function readShownWindows() {
  const app = await renderApp({
    url: '/harbour/test-sill',
    entitlement: 'trial',
    boat: { keelDraughtM: 1.5, marginM: 0.5 },
    files: FIXTURE_FILES,
  });
  const model = app.stores.tideStore.catalogue.getValue().getModel('fr-saint-malo');
  const windows = screen.getAllByText(WINDOW_PATTERN).map(({ props }) => {
    const [, previousDay, start, end] = WINDOW_PATTERN.exec(props.children);
    const midnightMs = Date.parse('2027-06-04T00:00+02:00') - (previousDay ? DAY_MS : 0);
    const parseTime = (time) => midnightMs + Date.parse(`1970-01-01T${time}Z`);
    return { startMs: parseTime(start), endMs: parseTime(end) + (end < start ? DAY_MS : 0) };
  });
  return { windows, getHeightM: (timeMs) => predictHeight(model, timeMs) };
}

test('every shown window has at least 4.0 m of tide at both ends', async () => {
  const { windows, getHeightM } = await readShownWindows();
  const heightsM = windows.flatMap(({ startMs, endMs }) => [startMs, endMs].map(getHeightM));
  expect(windows.length).toBeGreaterThanOrEqual(2);
  expect(Math.min(...heightsM)).toBeGreaterThanOrEqual(REQUIRED_HEIGHT_M);
});

test('each end is within two minutes of the tide passing 4.0 m', async () => {
  const { windows, getHeightM } = await readShownWindows();
  const timesMs = windows.flatMap(({ startMs, endMs }) => [
    startMs - TOLERANCE_MS,
    endMs + TOLERANCE_MS,
  ]);
  expect(Math.max(...timesMs.map(getHeightM))).toBeLessThan(REQUIRED_HEIGHT_M);
});
