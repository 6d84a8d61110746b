import { screen } from 'expo-router/testing-library';

import { launchOnDetail, pressControl } from '../anchorages/screenActions';

test('changing an anchorage from board to keel moves its touch time earlier', async () => {
  await launchOnDetail(
    { depthSource: 'dryingHeight', measuredDepthM: 0.26, draughtChoice: 'board' },
    { boat: { keelDraughtM: 1.5, boardUpDraughtM: 0.7 } },
  );
  expect(screen.getByLabelText('Touches 18:18')).toBeOnTheScreen();

  await pressControl('Edit or delete');
  await pressControl('Edit anchorage');
  await pressControl(/^Keel/, 'radio');
  await pressControl('Save');

  expect(screen.getByLabelText('Touches 16:59')).toBeOnTheScreen();
});
