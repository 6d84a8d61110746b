import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import { createDeviceWidgetStore } from '@/adapters/createDeviceWidgetStore.android';
import { createStores } from '@/createStores';
import { PALETTES } from '@/ui/theme/colors';
import { buildWidgetSnapshot, FULL_DURATION_MS } from '@/widgets/buildWidgetSnapshot';

import { createTestServices, DEFAULT_TIME } from '../support/createTestServices';

const mockScheduleRefresh = jest.fn();

jest.mock('expo', () => ({
  requireNativeModule: () => ({ scheduleRefresh: mockScheduleRefresh }),
}));
jest.mock('expo-linking', () => ({}));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const SMALL = { width: 164, height: 164 };
const WIDE = { width: 340, height: 164 };
const parseTime = (time) => Date.parse(`2027-06-04T${time}+02:00`);

async function createSnapshotText(services, harbourIds) {
  const { harbourStore, localeStore, tideStore } = await createStores(services);
  const inputs = {
    favourites: harbourIds.map((id) => harbourStore.harboursById.getValue().get(id)),
    calculator: harbourStore.accessCalculator.getValue(),
    catalogue: tideStore.catalogue.getValue(),
    allowance: null,
    locale: localeStore.locale.getValue(),
    expiresMs: parseTime('23:00'),
    createUrl: (path) => `halftide://${path}`,
  };
  const yieldControl = async () => undefined;
  const options = {
    nowMs: Date.parse(DEFAULT_TIME),
    maxDurationMs: FULL_DURATION_MS,
    yieldControl,
  };
  return JSON.stringify(await buildWidgetSnapshot(inputs, options));
}

/** Calls components as plain functions, as the library does, and lists the library's elements. */
function listElements(element) {
  if (!element) return [];
  if (![FlexWidget, SvgWidget, TextWidget].includes(element.type)) {
    return listElements(element.type(element.props));
  }
  return [element, ...[element.props.children].flat(2).flatMap(listElements)];
}

/** Writes a snapshot, then runs the background task at `time`, as an alarm does. */
async function runTask({
  harbourIds = ['dahouet'],
  text = undefined,
  time = '09:05',
  size = SMALL,
}) {
  jest.clearAllMocks();
  const services = await createTestServices();
  const widgetStore = createDeviceWidgetStore(services);
  if (text !== null)
    await widgetStore.writeSnapshot(text ?? (await createSnapshotText(services, harbourIds)));
  services.clock.setTimeMs(parseTime(time));

  const renderWidget = jest.fn();
  const [[handleTask]] = registerWidgetTaskHandler.mock.calls;
  await handleTask({ widgetAction: 'WIDGET_UPDATE', widgetInfo: size, renderWidget });

  const [[{ light, dark }]] = renderWidget.mock.calls;
  const props = listElements(light).map((element) => element.props);
  return {
    texts: props.map((prop) => prop.text).filter(Boolean),
    links: props
      .filter((prop) => prop.clickAction)
      .map((prop) => prop.clickActionData?.uri ?? prop.clickAction),
    svgs: props.map((prop) => prop.svg).filter(Boolean),
    darkBackground: listElements(dark)[0].props.style.backgroundColor,
    refreshMs: mockScheduleRefresh.mock.lastCall[0],
  };
}

describe('states', () => {
  test.each([
    ['open', {}, ['Dahouët', 'Open until', '09:51']],
    ['closed from the closing minute', { time: '09:51' }, ['Dahouët', 'Opens', '17:05']],
    [
      'closing, where a late alarm must not leave "Open"',
      { time: '09:41' },
      ['Dahouët', 'Closes', '09:51'],
    ],
    [
      'no times',
      { harbourIds: ['le-chatelier'] },
      [expect.stringContaining('Châtelier'), 'No times'],
    ],
    ['no favourites', { harbourIds: [] }, ['Star a harbour to see it here']],
    ['expired', { time: '23:00' }, ['Dahouët', 'Subscription needed']],
    ['missing snapshot', { text: null }, ['Open Halftide to update']],
    ['unreadable snapshot', { text: '{"formatVersion":' }, ['Open Halftide to update']],
  ])('%s', async (_, options, expectedTexts) => {
    expect((await runTask(options)).texts).toEqual(expectedTexts);
  });
});

test('a wide widget lists the favourites', async () => {
  const { texts } = await runTask({ harbourIds: ['dahouet', 'saint-malo-sablons'], size: WIDE });

  expect(texts).toEqual(['Dahouët', 'Until 09:51', 'Les Sablons', 'Until 12:10']);
});

test('each row opens its own harbour', async () => {
  const { links } = await runTask({ harbourIds: ['dahouet', 'binic'], size: WIDE });

  expect(links).toEqual(['halftide:///harbour/dahouet', 'halftide:///harbour/binic']);
});

test('with no snapshot, a tap opens the app', async () => {
  expect((await runTask({ text: null })).links).toEqual(['OPEN_APP']);
});

test('the curve has no green for a harbour with no times', async () => {
  const { svgs } = await runTask({ harbourIds: ['le-chatelier'] });

  expect(svgs.join()).not.toContain(PALETTES.light.openHighlight);
});

test('a dark drawing is supplied', async () => {
  expect((await runTask({})).darkBackground).toBe(PALETTES.dark.surface);
});

test.each([
  ['15 minutes ahead', '09:05', '09:20'],
  ['ten minutes before a closing', '09:35', '09:41'],
  ['at a closing', '09:41', '09:51'],
  ['at an opening', '17:00', '17:05'],
  ['at the expiry', '22:55', '23:00'],
])('the next alarm is %s', async (_, time, expectedTime) => {
  expect((await runTask({ time })).refreshMs).toBe(parseTime(expectedTime));
});

test('writing a snapshot redraws the widget that app.config.ts declares', async () => {
  await runTask({});

  expect(requestWidgetUpdate).toHaveBeenCalledWith(
    expect.objectContaining({ widgetName: 'AccessWidget' }),
  );
});
