import { fireEvent, screen } from 'expo-router/testing-library';

import { findTideExtremes } from '@/tides/extremes';
import { MS_PER_HOUR, roundToMinute } from '@/time/durations';

import { flushUpdates, renderApp } from '../support/renderApp';

test('a date 30 years ahead can be picked and shows a complete table', async () => {
  await renderApp({ url: '/tides?point=fr-saint-malo' });
  const labels = ['Month', /^June 2027\./, 'Later years', '2057', 'Jun', 'Day'];
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await flushUpdates();
  }
  expect(screen.getByText('Fri 1 Jun 2057')).toBeOnTheScreen();
  expect(
    screen.getAllByLabelText(/^High water \d\d:\d\d, [\d.]+ m, range [\d.]+ m, coefficient \d+$/),
  ).toHaveLength(2);
  expect(screen.getAllByLabelText(/^Low water \d\d:\d\d, [\d.]+ m$/)).toHaveLength(2);
});

test.each([
  ['2057-01-11', 1],
  ['2057-07-11', 2],
])('times on %s are UTC+%i', async (date, offsetHours) => {
  const app = await renderApp({ url: `/tides?point=fr-saint-malo&date=${date}` });
  const model = app.stores.tideStore.catalogue.getValue().getModel('fr-saint-malo');
  const startMs = Date.parse(`${date}T06:00Z`);
  const [{ timeMs }] = findTideExtremes(model, { startMs, endMs: startMs + 8 * MS_PER_HOUR });
  const wallTime = new Date(roundToMinute(timeMs) + offsetHours * MS_PER_HOUR).toISOString();
  expect(screen.getByLabelText(new RegExp(`water ${wallTime.slice(11, 16)},`))).toBeOnTheScreen();
});
