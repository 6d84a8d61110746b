import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { replaceHarbourData } from '@/harbours/repository';

import { flushUpdates, renderApp } from '../../support/renderApp';

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

async function openForm(id = 'dahouet', options = {}) {
  const app = await renderApp({ url: `/harbour/${id}`, ...options });
  act(() => router.push(`/harbour-figures?id=${id}`));
  await flushUpdates();
  return app;
}

async function saveSill(text) {
  const app = await openForm();
  await typeText('Sill', text);
  await press('Save');
  return app;
}

test('a corrected sill changes the harbour page, which marks it as the user’s', async () => {
  await saveSill('7,5');
  expect(screen.getByText('Yours: sill level.')).toBeTruthy();
  expect(screen.queryByText('Open until 09:51')).toBeNull();
});

test('an unreadable level gets a message, and the text stays', async () => {
  await saveSill('5,5,0');
  expect(screen.getByText('Enter a number, such as 1.5.')).toBeTruthy();
  expect(screen.getByLabelText('Sill').props.value).toBe('5,5,0');
});

test('a failed save is reported, and the form stays open', async () => {
  const app = await openForm();
  app.services.setControl('Storage', 'full');
  await typeText('Sill', '6');
  await press('Save');
  expect(screen.getByText(/Couldn’t save/)).toBeTruthy();
  expect(app.getPathname()).toBe('/harbour-figures');
});

test('a reset brings back the record’s windows', async () => {
  await saveSill('7.5');
  await press(/^Using your figures/);
  await press('Reset my figures');
  await press('Reset');
  expect(screen.getByText('Open until 09:51')).toBeTruthy();
});

test('the page says when an update changes an overridden figure', async () => {
  const { services, stores } = await saveSill('7.5');
  const { record } = stores.harbourStore.harboursById.getValue().get('dahouet');
  const updated = { ...record, sillLevel: { heightM: 5.8, datum: 'CD' } };
  await act(async () => {
    await replaceHarbourData(services.database, [updated], []);
    await stores.harbourStore.reloadData();
  });
  expect(screen.getByText(/New sill level on record: 5.8 m/)).toBeTruthy();
});

test('published times give windows to a basin that is not tidal', async () => {
  await openForm('plouer-sur-rance');
  await press('Add an opening');
  await typeText('Opens', '8h30');
  await typeText('Closes', '1115');
  await press('Save');
  expect(screen.getByText('Open until 11:15')).toBeTruthy();
});

test('removing an opening keeps the times of the next one', async () => {
  await openForm('plouer-sur-rance');
  await press('Add an opening');
  await press('Add an opening');
  fireEvent.changeText(screen.getAllByLabelText('Opens')[1], '20:00');
  fireEvent.press(screen.getAllByRole('button', { name: /^Remove this opening/ })[0]);
  await flushUpdates();
  expect(screen.getByLabelText('Opens').props.value).toBe('20:00');
});

test('the preview shows no window once the subscription has lapsed', async () => {
  await openForm('dahouet', { entitlement: 'expired' });
  expect(screen.getByLabelText('Sill')).toBeTruthy();
  expect(screen.queryByText(/04:47/)).toBeNull();
});

test('a new harbour opens its own page', async () => {
  const app = await renderApp({ url: '/harbour-new' });
  await typeText('Name', 'Anse du Moulin');
  await press(/^Position/);
  await press('Use this position');
  await press(/^Reference point/);
  fireEvent.press(screen.getAllByLabelText(/Minquiers|Chausey|Saint-Malo|Helier/)[0]);
  await typeText('Sill', '2');
  await press('Save');
  expect(app.getPathname()).toMatch(/^\/harbour\/own-/);
  expect(screen.getByText(/^Open until/)).toBeTruthy();
});

test('an unknown harbour has a way back', async () => {
  await renderApp({ url: '/harbour-figures?id=atlantis&date=soon' });
  expect(screen.getByText('Harbour not found')).toBeTruthy();
});
