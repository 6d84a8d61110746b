import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, renderApp } from '../../support/renderApp';
import { FIXTURE_FILES } from './fixtureHarbours';

function openHarbour(path, options = {}) {
  return renderApp({ url: `/harbour/${path}`, files: FIXTURE_FILES, ...options });
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

async function scrubToNoon() {
  act(() =>
    fireGestureHandler(getByGestureTestId('curve-scrub'), [{ x: 100 }, { x: 150 }, { x: 195 }]),
  );
  await flushUpdates();
}

const getHeadline = () => screen.getByRole('heading', { name: /^Open/ }).props.children;

describe('Dahouët on 4 June 2027', () => {
  const openDahouet = () => renderApp({ url: '/harbour/dahouet' });

  test('lists both windows', async () => {
    await openDahouet();
    expect(screen.getByText('04:47 – 09:51')).toBeVisible();
    expect(screen.getByText('17:05 – 22:17')).toBeVisible();
  });

  test('closes when the clock reaches the end of the window', async () => {
    const app = await openDahouet();
    await app.setTime('2027-06-04T09:51:00+02:00');
    expect(getHeadline()).toBe('Opens at 17:05');
  });

  test('moves on to the next day at midnight', async () => {
    const app = await openDahouet();
    await app.setTime('2027-06-05T00:01:00+02:00');
    expect(screen.getByText('05:35 – 10:43')).toBeVisible();
  });

  test('scrubbing moves the cross-section and leaves the answer', async () => {
    await openDahouet();
    await scrubToNoon();
    expect(screen.getByRole('img', { name: /^At 12:00.* short of your draught/ })).toBeVisible();
    expect(getHeadline()).toBe('Open until 09:51');
  });

  test('"Now" returns the cursor to the clock', async () => {
    await openDahouet();
    await scrubToNoon();
    await pressButton('Now');
    expect(screen.getByRole('img', { name: /^At 09:05.* 1.9 m under the keel/ })).toBeVisible();
  });

  test('a screen reader steps the cursor', async () => {
    await openDahouet();
    const curve = screen.getByRole('adjustable', { name: /^Tide curve/ });
    fireEvent(curve, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(curve).toHaveAccessibilityValue({ text: '09:30' });
  });
});

describe('dates', () => {
  test('a day of the strip shows its windows', async () => {
    await openHarbour('test-sill');
    await pressButton('Sunday 6 June');
    expect(screen.getByRole('heading', { name: 'Sunday 6 June' })).toBeVisible();
  });

  test('the calendar marks a day with no access', async () => {
    await openHarbour('test-high-berth');
    await pressButton('Choose a date');
    expect(screen.getByLabelText('Monday 28 June 2027, No access for your boat')).toBeOnTheScreen();
  });

  test('a malformed date in a link opens today', async () => {
    await openHarbour('test-sill?date=2027-02-30');
    expect(getHeadline()).toMatch(/^Open until/);
  });

  test('the last day before the neaps has a warning', async () => {
    await openHarbour('test-high-berth?date=2027-06-25');
    expect(screen.getByText(/you cannot leave until/)).toBeVisible();
  });
});

describe('board up', () => {
  async function raiseBoard() {
    await openHarbour('test-high-berth', { boat: { boardUpDraughtM: 0.5 } });
    fireEvent.press(screen.getByRole('switch', { name: /^Board up/ }));
    await flushUpdates();
  }

  test('lowers the height of tide needed', async () => {
    await raiseBoard();
    expect(screen.getByText('9.0 m')).toBeVisible();
  });

  test('is stated in the header', async () => {
    await raiseBoard();
    expect(screen.getByText('Board up · 0.5 m draught')).toBeVisible();
  });
});

describe('the harbour office', () => {
  test('is dialled by its button', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openHarbour('test-sill');
    await pressButton(/^Call the harbour office/);
    expect(openUrl).toHaveBeenCalledWith('tel:+33199001234');
  });

  test('has its number shown on a device that cannot call', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No application handles tel:'));
    await openHarbour('test-sill');
    await pressButton(/^Call the harbour office/);
    expect(screen.getByText(/can’t make calls.*\+33 1 99 00 12 34/)).toBeOnTheScreen();
  });

  test('with no number offers to add one', async () => {
    const app = await openHarbour('test-drying');
    await pressButton('Add the number');
    expect(app.getPathname()).toBe('/harbour-figures');
  });
});

describe('a harbour with no times', () => {
  test('shows its local tide', async () => {
    await openHarbour('test-lock');
    expect(screen.getByRole('adjustable', { name: /^Tide curve.*No times$/ })).toBeVisible();
  });

  test('states its level but no height of tide that would be enough', async () => {
    await openHarbour('test-silted');
    expect(screen.getByText('4.0 m')).toBeVisible();
    expect(screen.queryByText('Height of tide needed')).toBeNull();
  });

  test('opens the figures form in one tap', async () => {
    const app = await openHarbour('test-lock');
    await pressButton(/^Add the figures yourself/);
    expect(app.getSearchParams()).toEqual({ id: 'test-lock', date: '2027-06-04' });
  });
});

test('the source is cited with its year', async () => {
  await openHarbour('test-sill');
  expect(screen.getByText('Test Guide, 2021')).toBeVisible();
});

test('a harbour with no level says that the depth is not checked', async () => {
  await openHarbour('test-lockings');
  expect(screen.getByText('Depth not checked')).toBeVisible();
});

test.each(['test-sill', 'test-day-lock'])('%s renders no time while locked', async (id) => {
  await openHarbour(id, { entitlement: 'expired' });
  const hostProps = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').flatMap(
    (node) => Object.values(node.props).filter((value) => typeof value === 'string'),
  );
  expect(hostProps).toContain('Subscribe to see times');
  expect(hostProps.filter((text) => /\b\d\d:\d\d\b/.test(text))).toEqual([]);
});

test('an unknown id leads to the list', async () => {
  const app = await openHarbour('atlantis');
  await pressButton('Browse harbours');
  expect(app.getPathname()).toBe('/harbours');
});
