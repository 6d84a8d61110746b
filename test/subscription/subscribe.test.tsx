import { act, fireEvent, screen } from 'expo-router/testing-library';

import { OFFER_TIMEOUT_MS } from '@/subscription/billingRequest';

import { flushUpdates, renderApp } from '../support/renderApp';

const PURCHASE_LABEL = 'Subscribe for €19.99 a year';

function openSubscribeScreen(mode = 'working') {
  return renderApp({ url: '/subscribe', entitlement: 'expired', controls: { 'App store': mode } });
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

test('a purchase at the store’s price unlocks the app', async () => {
  const app = await openSubscribeScreen();
  await pressButton(PURCHASE_LABEL);
  expect(screen.getByText(/^Thank you/)).toBeVisible();
  expect(app.stores.subscriptionStore.isUnlocked.getValue()).toBe(true);
});

test.each([
  ['refused', /The store refused/],
  ['cancelled', /Nothing was charged/],
  ['pending', /waiting for confirmation/],
])('a %s purchase shows a message and stays locked', async (mode, expectedMessage) => {
  const app = await openSubscribeScreen(mode);
  await pressButton(PURCHASE_LABEL);
  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(app.stores.subscriptionStore.isUnlocked.getValue()).toBe(false);
});

test('an approval replaces the pending message', async () => {
  const app = await openSubscribeScreen('pending');
  await pressButton(PURCHASE_LABEL);
  await act(() => app.services.billing.setEntitlementState('active'));
  await flushUpdates();
  expect(screen.getByText(/^Thank you/)).toBeVisible();
});

test('a store that does not answer is reported after the timeout', async () => {
  await openSubscribeScreen('slow');
  await flushUpdates(OFFER_TIMEOUT_MS);
  expect(screen.getByText(/Couldn’t reach the store/)).toBeVisible();
});

test('a retry loads the price once the store is reachable', async () => {
  const app = await openSubscribeScreen('unreachable');
  act(() => app.services.billing.setMode('working'));
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
});

test('a device without purchases says so and offers none', async () => {
  await openSubscribeScreen('unsupported');
  expect(screen.getByText(/Purchases aren’t available/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Subscribe for €|Try again/ })).toBeNull();
});
