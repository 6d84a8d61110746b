import { screen } from 'expo-router/testing-library';

import { enterText, launchApp, listAnchorages, pressControl } from '../anchorages/screenActions';

async function requestDeniedPosition() {
  const app = await launchApp({ controls: { Location: 'denied' } });
  await pressControl('Add an anchorage');
  await pressControl('Use GPS');
  return app;
}

test('a denied location permission points to the manual pin', async () => {
  await requestDeniedPosition();
  expect(screen.getByText(/Location is turned off for Halftide\. Drop a pin/)).toBeOnTheScreen();
});

test('an anchorage with a manual pin is saved', async () => {
  const app = await requestDeniedPosition();
  await pressControl('Drop a pin');
  await pressControl('Use this position');
  await enterText('Name', 'Pinned');
  await enterText('Measured depth', '6');
  await pressControl('Save');
  expect(listAnchorages(app)).toMatchObject([{ name: 'Pinned', lat: expect.any(Number) }]);
});
