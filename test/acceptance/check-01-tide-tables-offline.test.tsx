import { screen } from 'expo-router/testing-library';

import { computeTideDay } from '@/tides/tideTable';

import { renderApp } from '../support/renderApp';

const controls = { 'Data host': 'offline' };

test.each(['fr-saint-malo', 'fr-bordeaux', 'be-oostende', 'nl-den-helder', 'ci-st-peter-port'])(
  'with no network, the tide table of %s opens',
  async (pointId) => {
    await renderApp({ url: `/tides?point=${pointId}`, controls });
    expect(screen.getAllByLabelText(/^(High|Low) water \d\d:\d\d/).length).toBeGreaterThan(2);
  },
);

test('with no network, every installed reference point has a complete table', async () => {
  const app = await renderApp({ url: '/tides', controls });
  const { points, getModel } = app.stores.tideStore.catalogue.getValue();
  const completePoints = points.filter((point) => {
    const { events, daylight } = computeTideDay(getModel(point.id), point, '2027-06-04');
    const highWaters = events.filter(({ kind }) => kind === 'high');
    const hasFigures = highWaters.every(({ rangeM, coefficient }) => rangeM > 0 && coefficient > 0);
    return events.length >= 3 && hasFigures && daylight !== null;
  });
  expect(completePoints).toHaveLength(231);
});
