import { screen } from 'expo-router/testing-library';

import { enterText, launchApp, listAnchorages, pressControl } from '../anchorages/screenActions';

/** The tide is 3.0 m now, and 0.5 m six hours later. */
async function saveSounding() {
  const app = await launchApp({
    url: '/anchorage-edit?lat=49.91&lon=-4',
    boat: { keelDraughtM: 1.5 },
  });
  await enterText('Name', 'Solar anchorage');
  await enterText('Measured depth', '4.0');
  await pressControl('Save');
  return app;
}

test('a depth of 4.0 m at a tide of 3.0 m is saved as a bottom 1.0 m below datum', async () => {
  const app = await saveSounding();
  expect(listAnchorages(app)[0].bottomBelowDatumM).toBeCloseTo(1, 6);
});

test('the clearance for a 1.5 m draught then reads 0.0 m at a tide of 0.5 m', async () => {
  const app = await saveSounding();
  await app.setTime('2027-06-04T18:00:00Z');
  expect(screen.getByRole('heading', { name: '0.0 m under the keel' })).toBeOnTheScreen();
});
