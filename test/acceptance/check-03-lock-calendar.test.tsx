import { fireEvent, screen } from 'expo-router/testing-library';

import { FIXTURE_FILES } from '../harbours/screens/fixtureHarbours';
import { flushUpdates, renderApp } from '../support/renderApp';

const MONTH_COUNT = 6;

/** Opens the lock on 4 June 2027 and picks a date of December in the calendar. */
async function pickDecemberDate(dateLabel) {
  await renderApp({ url: '/harbour/test-lock', files: FIXTURE_FILES });
  for (const label of ['Choose a date', ...Array(MONTH_COUNT).fill('Next month'), dateLabel]) {
    fireEvent.press(screen.getByLabelText(label));
    await flushUpdates();
  }
}

test("a date six months ahead shows the calendar's rows", async () => {
  await pickDecemberDate('Saturday 4 December 2027');
  const titles = screen.getAllByText(/\d\d:\d\d – \d\d:\d\d/).map(({ props }) => props.children);
  expect(titles).toEqual(['08:04 – 12:37', '20:41 – 01:10']);
  expect(screen.getByText('Basis: Published calendar')).toBeVisible();
});

test('a covered date with no row is closed all day', async () => {
  await pickDecemberDate(/^Monday 6 December 2027/);
  expect(screen.getByText('No opening is published for this day')).toBeVisible();
});
