import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { createTestServices } from '../support/createTestServices';
import { flushUpdates, renderApp } from '../support/renderApp';

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

async function typeKeelDraught(text) {
  fireEvent.changeText(screen.getByLabelText('Keel draught'), text);
  await flushUpdates();
}

async function openBoatStep(options = {}) {
  const app = await renderApp({ isOnboarded: false, ...options });
  await pressButton('I understand');
  return app;
}

async function openTrialStep(options = {}) {
  const app = await openBoatStep(options);
  await typeKeelDraught('1,45');
  await pressButton('Continue');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('a link on first launch shows the caution instead of its page', async () => {
  await renderApp({ isOnboarded: false, url: '/settings' });
  expect(screen.getByText('Halftide is a planning aid, not a nautical document.')).toBeVisible();
  expect(screen.queryByText('Settings')).toBeNull();
});

test('an empty keel draught blocks the boat step with a message', async () => {
  await openBoatStep();
  await pressButton('Continue');
  expect(screen.getByText('Enter your boat’s deepest draught.')).toBeVisible();
});

test('an out-of-range draught stays in its field', async () => {
  await openBoatStep();
  await typeKeelDraught('15');
  await pressButton('Continue');
  expect(screen.getByText('Enter 0.3 to 6.0 m.')).toBeVisible();
  expect(screen.getByLabelText('Keel draught')).toHaveDisplayValue('15');
});

test('the drawing describes the water that the boat needs', async () => {
  await openBoatStep();
  await typeKeelDraught('1.45');
  expect(screen.getByRole('img', { name: /you need 1.95 m of water/ })).toBeVisible();
});

test('switching to feet converts the typed draught', async () => {
  await openBoatStep();
  await typeKeelDraught('1.83');
  await pressButton('Use feet');
  expect(screen.getByLabelText('Keel draught')).toHaveDisplayValue('6.0');
});

test('a typed draught survives a step back', async () => {
  await openBoatStep();
  await typeKeelDraught('1.8');
  await pressButton('Back');
  await pressButton('I understand');
  expect(screen.getByLabelText('Keel draught')).toHaveDisplayValue('1.8');
});

if (Platform.OS === 'android') {
  test('the system back button returns to the previous step', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openTrialStep();
    const [, handleBackPress] = addEventListener.mock.lastCall;
    await act(async () => handleBackPress());
    expect(screen.getByText('How deep is your boat?')).toBeVisible();
  });
}

test('a failed save keeps the boat step and reports it', async () => {
  const app = await openBoatStep();
  await typeKeelDraught('1.5');
  act(() => app.services.setControl('Storage', 'full'));
  await pressButton('Continue');
  expect(screen.getByText(/Couldn’t save/)).toBeVisible();
  expect(screen.getByLabelText('Keel draught')).toHaveDisplayValue('1.5');
});

test('finishing without a signal stores the boat and starts a 72-hour trial', async () => {
  const app = await openTrialStep({ controls: { 'App store': 'unreachable' } });
  await pressButton('Start free trial');
  expect(app.stores.boatStore.boat.getValue()).toEqual({
    keelDraughtM: 1.45,
    boardUpDraughtM: null,
    marginM: 0.5,
  });
  expect(app.stores.subscriptionStore.entitlement.getValue()).toMatchObject({
    state: 'trial',
    expiresAt: '2027-06-07T07:05:00.000Z',
  });
  expect(screen.queryByText('Three days free')).toBeNull();
});

test('a relaunch resumes at the unfinished step', async () => {
  const app = await openTrialStep();
  app.unmount();
  await renderApp({ services: app.services });
  expect(screen.getByText('Three days free')).toBeVisible();
});

describe('with a corrupt stored boat', () => {
  async function relaunchWithCorruptBoat() {
    const services = await createTestServices({ entitlement: 'trial' });
    await services.keyValueStore.setItem('boat', '{"formatVersion":1,"value":{"keelDr');
    services.clock.setTimeMs(Date.parse('2027-06-05T12:00:00+02:00'));
    return renderApp({ services });
  }

  test('the app asks again, with an empty draught', async () => {
    await relaunchWithCorruptBoat();
    expect(screen.getByText(/Please enter it again/)).toBeVisible();
    expect(screen.getByLabelText('Keel draught')).toHaveDisplayValue('');
  });

  test('entering the boat returns to the app without restarting the trial', async () => {
    const app = await relaunchWithCorruptBoat();
    await typeKeelDraught('2');
    await pressButton('Continue');
    expect(screen.queryByRole('progressbar', { name: /Step/ })).toBeNull();
    expect(app.stores.subscriptionStore.entitlement.getValue().expiresAt).toBe(
      '2027-06-07T07:05:00.000Z',
    );
  });
});
