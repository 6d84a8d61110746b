import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { FIXTURE_FILES } from '../harbours/screens/fixtureHarbours';
import { flushUpdates, renderApp } from '../support/renderApp';

const HARBOUR_URL = '/harbour/test-drying';

const openHarbour = () => renderApp({ url: HARBOUR_URL, files: FIXTURE_FILES });
const getField = () => screen.getByLabelText('Difference');

function listWindowTitles() {
  return screen.getAllByText(/\d\d:\d\d – \d\d:\d\d/).map(({ props }) => props.children);
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

async function saveOffset(text) {
  fireEvent.changeText(getField(), text);
  await pressButton('Save berth');
}

test('+5.5 m is rejected at the field, which keeps the text', async () => {
  await openHarbour();
  const titles = listWindowTitles();
  await saveOffset('+5.5');
  expect(screen.getByText('Enter −5.0 to 5.0 m.')).toBeVisible();
  expect(getField()).toHaveDisplayValue('+5.5');
  expect(listWindowTitles()).toEqual(titles);
});

test('+5.0 m gives the windows of a bottom that is 5.0 m higher', async () => {
  const higherHarbour = await renderApp({ url: '/harbour/test-high-berth', files: FIXTURE_FILES });
  const expectedTitles = listWindowTitles();
  higherHarbour.unmount();
  await openHarbour();
  expect(listWindowTitles()).not.toEqual(expectedTitles);
  await saveOffset('+5.0');
  expect(listWindowTitles()).toEqual(expectedTitles);
});

test('the sign control enters a deeper berth', async () => {
  await openHarbour();
  fireEvent.changeText(getField(), '0,5');
  fireEvent.press(screen.getByRole('radio', { name: '− Deeper' }));
  await pressButton('Save berth');
  expect(screen.getByText('2.5 m')).toBeVisible();
});

test('the offset survives a relaunch', async () => {
  const app = await openHarbour();
  await saveOffset('1.25');
  app.unmount();
  await renderApp({ url: HARBOUR_URL, services: app.services });
  expect(getField()).toHaveDisplayValue('1.25');
});

test("a reset restores the harbour's windows", async () => {
  await openHarbour();
  const titles = listWindowTitles();
  await saveOffset('2');
  await pressButton('Reset');
  expect(listWindowTitles()).toEqual(titles);
});

test('a failed save is reported and keeps the text', async () => {
  const app = await openHarbour();
  app.services.setControl('Storage', 'full');
  await saveOffset('2');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('2');
});

test('leaving the page with an unsaved offset asks first', async () => {
  await openHarbour();
  fireEvent.changeText(getField(), '2');
  act(() => router.replace('/'));
  await flushUpdates();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
