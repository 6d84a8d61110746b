import { screen } from 'expo-router/testing-library';

import { SOLAR_FILES } from '../anchorages/fixtures';
import { launchApp, launchWithAnchorage, pressControl } from '../anchorages/screenActions';
import { createTestServices } from '../support/createTestServices';

async function deleteAnchorage() {
  await pressControl(/^Les Hébihens, /);
  await pressControl('Edit or delete');
  await pressControl('Delete anchorage');
  await pressControl('Delete');
}

test('a deleted anchorage disappears from the list', async () => {
  await launchWithAnchorage();
  await deleteAnchorage();
  expect(screen.getByText('No anchorages yet')).toBeOnTheScreen();
});

test('it stays gone after a relaunch', async () => {
  const app = await launchWithAnchorage();
  await deleteAnchorage();
  app.unmount();
  await launchApp({ services: app.services });
  expect(screen.getByText('No anchorages yet')).toBeOnTheScreen();
});

test('it disappears from a second device that had it', async () => {
  const otherServices = await createTestServices({ files: SOLAR_FILES });
  const phone = await launchWithAnchorage();
  phone.unmount();
  const tabletServices = { ...otherServices, cloudStore: phone.services.cloudStore };
  const tablet = await launchApp({ services: tabletServices });
  expect(screen.getByText('Les Hébihens')).toBeOnTheScreen();
  tablet.unmount();

  const relaunchedPhone = await launchApp({ services: phone.services });
  await deleteAnchorage();
  relaunchedPhone.unmount();

  await launchApp({ services: tabletServices });
  expect(screen.getByText('No anchorages yet')).toBeOnTheScreen();
});
