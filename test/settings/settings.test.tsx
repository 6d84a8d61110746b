import { fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates, renderApp } from '../support/renderApp';

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

describe('boat', () => {
  async function editKeelDraught(text) {
    const app = await renderApp({ url: '/settings' });
    await pressControl('button', 'Keel draught, 1.5 m');
    fireEvent.changeText(screen.getByLabelText('Keel draught'), text);
    await flushUpdates();
    return app;
  }

  test('a saved draught appears in the settings', async () => {
    await editKeelDraught('1,85');
    await pressControl('button', 'Save');
    expect(screen.getByRole('button', { name: 'Keel draught, 1.85 m' })).toBeVisible();
  });

  test('leaving with an unsaved draught asks first', async () => {
    await editKeelDraught('2');
    await pressControl('button', 'Cancel');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('removing the board-up draught says that anchorages will use the keel', async () => {
    await renderApp({ url: '/boat', boat: { boardUpDraughtM: 0.7 } });
    await pressControl('switch', /Lifting keel or board/);
    expect(screen.getByText(/will use the keel draught/)).toBeVisible();
  });
});

describe('display', () => {
  test('feet round the draught up', async () => {
    await renderApp({ url: '/settings' });
    await pressControl('radio', 'Feet');
    expect(screen.getByRole('button', { name: 'Keel draught, 5.0 ft' })).toBeVisible();
  });

  test('the night theme survives a relaunch', async () => {
    const app = await renderApp({ url: '/settings' });
    await pressControl('radio', 'Night');
    app.unmount();
    await renderApp({ url: '/settings', services: app.services });
    expect(screen.getByRole('radio', { name: 'Night' })).toBeChecked();
  });

  test('a language applies at once', async () => {
    await renderApp({ url: '/settings/language' });
    await pressControl('radio', 'Français');
    expect(screen.getByRole('heading', { name: 'Langue' })).toBeVisible();
  });
});

test.each([
  ['Caution', 'You are the skipper'],
  ['Sources and licences', '© OpenStreetMap contributors'],
  ['Privacy', 'Halftide collects no data'],
])('%s opens its page', async (name, expectedText) => {
  await renderApp({ url: '/settings' });
  await pressControl('button', name);
  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a library opens its licence text', async () => {
  await renderApp({ url: '/settings/licences' });
  await pressControl('button', 'valtio');
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

test('the settings show when the trial ends', async () => {
  await renderApp({ url: '/settings', entitlement: 'trial' });
  expect(screen.getByText('Until Mon 7 June at 09:05')).toBeVisible();
});

test('restore without a purchase says so', async () => {
  await renderApp({ url: '/settings', entitlement: 'trial' });
  await pressControl('button', 'Restore purchase');
  expect(screen.getByText('This store account has no running subscription.')).toBeVisible();
});
