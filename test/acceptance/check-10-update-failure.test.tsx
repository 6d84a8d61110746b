import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices } from '../support/createTestServices';
import { flushUpdates, renderApp } from '../support/renderApp';
import { createUpdateBodies, UPDATE_CALENDAR } from '../updates/testDataHost';

const INSTALLED_CALENDAR = {
  ...UPDATE_CALENDAR,
  entries: [{ date: '2027-06-04', openMin: 420, closeMin: 480 }],
};

/** The host offers a newer version, then answers its calendar file with an error. */
async function renderSettingsWithFailingHost() {
  const bodies = createUpdateBodies();
  const services = await createTestServices({
    files: { 'calendars.json': () => [INSTALLED_CALENDAR] },
  });
  const readManifest = () => ({
    ...services.bundledData.readManifest(),
    publishedAt: '2027-02-15T00:00:00Z',
  });
  async function fetchText(path) {
    if (path.endsWith('calendars.json')) throw new Error(`GET ${path} returned status 500`);
    return bodies[`/data/${path}`];
  }
  return renderApp({
    url: '/settings',
    services: {
      ...services,
      bundledData: { ...services.bundledData, readManifest },
      dataHost: { fetchText },
    },
  });
}

async function pressCheckNow() {
  fireEvent.press(screen.getByRole('button', { name: 'Check now' }));
  await flushUpdates();
}

test('a failed automatic check shows nothing', async () => {
  await renderSettingsWithFailingHost();

  expect(screen.queryByText(/Couldn't update/)).toBeNull();
});

test('a failed manual check names the date of the data in use', async () => {
  await renderSettingsWithFailingHost();

  await pressCheckNow();

  expect(screen.getByText("Couldn't update; using data of 15 February 2027")).toBeOnTheScreen();
});

test('a failed manual check leaves the schedules unchanged', async () => {
  const { stores } = await renderSettingsWithFailingHost();

  await pressCheckNow();
  await act(() => stores.harbourStore.reloadData());

  const { calendar } = stores.harbourStore.harboursById.getValue().get('morlaix');
  expect(calendar.listEntries('2027-06-04')).toEqual(INSTALLED_CALENDAR.entries);
});
