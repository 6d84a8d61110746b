import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';

test('an unknown link offers a way back to the chart', async () => {
  const app = await renderApp({ url: '/no-such-page' });

  fireEvent.press(screen.getByRole('button', { name: 'Go to the chart' }));

  expect(app.getPathname()).toBe('/');
});
