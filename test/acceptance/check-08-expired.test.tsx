import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates, renderApp } from '../support/renderApp';

const HARBOUR_URL = '/harbour/st-peter-port-victoria-marina';
const TIME_PATTERN = /\b\d\d:\d\d\b/;
const PROMPT_TITLE = 'Subscribe to see times';

async function openHarbourAndExpire() {
  const app = await renderApp({ url: HARBOUR_URL });
  await act(() => app.stores.harbourStore.toggleFavourite('st-peter-port-victoria-marina'));
  await flushUpdates(2000);
  act(() => app.services.setControl('Entitlement', 'expired'));
  await flushUpdates(2000);
  return app;
}

describe('once the entitlement is set to expired', () => {
  test('the harbour page keeps its level and telephone number', async () => {
    await openHarbourAndExpire();
    expect(screen.getByText('4.2 m')).toBeVisible();
    expect(screen.getByRole('button', { name: /\+44 ?1481 ?725987/ })).toBeVisible();
  });

  test('the subscribe prompt replaces the windows', async () => {
    await openHarbourAndExpire();
    expect(screen.getByText(PROMPT_TITLE)).toBeVisible();
    expect([
      ...screen.queryAllByText(TIME_PATTERN),
      ...screen.queryAllByLabelText(TIME_PATTERN),
    ]).toHaveLength(0);
  });

  test('the widget shows "Subscription needed"', async () => {
    const app = await openHarbourAndExpire();
    expect(app.services.widgetStore.readWidgetLines()).toEqual(['Subscription needed']);
  });

  test('a purchase from the prompt brings the windows back', async () => {
    await openHarbourAndExpire();
    for (const name of ['Subscribe for a year', /^Subscribe for €/, 'Done']) {
      fireEvent.press(screen.getByRole('button', { name }));
      await flushUpdates();
    }
    expect(screen.getAllByText(TIME_PATTERN)).not.toHaveLength(0);
  });
});

describe('a trial on an open harbour page', () => {
  test('announces its last 24 hours', async () => {
    const app = await renderApp({ url: HARBOUR_URL, entitlement: 'trial' });
    await app.setTime('2027-06-06T09:05:00+02:00');
    expect(screen.getByText('Trial ends tomorrow at 09:05')).toBeVisible();
  });

  test('gives way to the prompt after 72 hours', async () => {
    const app = await renderApp({ url: HARBOUR_URL, entitlement: 'trial' });
    await app.setTime('2027-06-07T09:05:00+02:00');
    expect(screen.getByText(/Your free trial has ended/)).toBeVisible();
  });
});
