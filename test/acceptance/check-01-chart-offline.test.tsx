import { fireEvent, screen } from 'expo-router/testing-library';

import { getButton, pressButton } from '../chart/chartDriver';
import { renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('after onboarding with no network, the chart shows the coast and its pins', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network is offline'));
  const controls = { 'App store': 'unreachable', 'Data host': 'offline' };
  await renderApp({ isOnboarded: false, controls });

  await pressButton('I understand');
  fireEvent.changeText(screen.getByLabelText('Keel draught'), '1.5');
  await pressButton('Continue');
  await pressButton('Start free trial');

  expect(await screen.findByRole('button', { name: 'Diélette, Open until 11:10' })).toBeVisible();
  expect(getButton(/^Guernsey, group of \d+ harbours. Open: [1-9]/)).toBeVisible();
  expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
  expect(fetch).not.toHaveBeenCalled();
});
