import { readdirSync } from 'node:fs';
import path from 'node:path';

import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { z } from 'zod';

import { alertSchema } from '@/alerts/alert';
import { createStores } from '@/createStores';
import { loadStoredValue } from '@/storage/storedValue';

import { createTestServices, DEFAULT_TIME } from '../support/createTestServices';
import { flushUpdates, renderApp } from '../support/renderApp';

const APP_DIRECTORY = path.join(__dirname, '../../src/app');
const ANCHORAGE_ID = '5b0e7f0a-3c55-4d6b-9a53-0f6c1d2e8a41';
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const HARBOUR_IDS = ['dahouet', 'binic', 'erquy', 'morlaix', 'plouer-sur-rance'];

const FIXTURE_CALENDAR = {
  harbourId: 'binic',
  firstDate: '2027-06-04',
  lastDate: '2027-06-04',
  entries: [{ date: '2027-06-04', openMin: 1050, closeMin: 1170 }],
};

/** Routes that need parameters to show content. Every other route is opened at its own path. */
const URLS_BY_ROUTE = {
  '/': ['/', '/?harbour=dahouet'],
  '/accuracy': ['/accuracy', '/accuracy?point=fr-brest'],
  '/anchorage/[id]': [`/anchorage/${ANCHORAGE_ID}`],
  '/anchorage-edit': [`/anchorage-edit?id=${ANCHORAGE_ID}`, '/anchorage-edit?lat=48.6&lon=-2.6'],
  '/harbour/[id]': HARBOUR_IDS.map((id) => `/harbour/${id}`),
  '/harbour-figures': ['/harbour-figures?id=binic&date=2027-06-04'],
  '/passage': ['/passage', '/passage?from=dahouet&to=binic'],
};

export function listRouteUrls() {
  const routes = readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !path.basename(file).startsWith('_'))
    .map((file) => `/${file.replaceAll(path.sep, '/').replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);
  return routes.sort().flatMap((route) => {
    if (route in URLS_BY_ROUTE) return URLS_BY_ROUTE[route];
    if (route.includes('[')) throw new Error(`URLS_BY_ROUTE has no URL for the route "${route}"`);
    return [route];
  });
}

/**
 * Opens each URL at `DEFAULT_TIME`, for a user with a favourite, an anchorage, an alert and an
 * allowance. `options.time` is when the entitlement began.
 */
export async function visitRoutes(urls, options) {
  jest.useRealTimers();
  // The shared setup sizes the window in `beforeEach`, which runs after `beforeAll`.
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  const services = await createTestServices({
    ...options,
    files: { ...options.files, 'calendars.json': () => [FIXTURE_CALENDAR] },
  });
  services.clock.setTimeMs(Date.parse(DEFAULT_TIME));
  await seedUserData(services);
  const app = await renderApp({ services });
  const elementsByUrl = {};
  for (const url of urls) {
    const isChart = url.split('?')[0] === '/';
    act(() => openUrl(url, isChart));
    await flushUpdates(2000);
    const elements = listHostElements(screen.toJSON());
    // The chart stays mounted under every other screen.
    const topScreen = elements.findLast(({ type }) => /^RNS(Modal)?Screen$/.test(type));
    if (!topScreen) throw new Error(`The route "${url}" failed to render`);
    elementsByUrl[url] = isChart ? elements : listHostElements(topScreen);
  }
  app.unmount();
  return elementsByUrl;
}

/** Replacing the top screen takes one render of the navigator, where back and push take two. */
function openUrl(url, isChart) {
  if (isChart) router.dismissTo(url);
  else if (router.canGoBack()) router.replace(url);
  else router.push(url);
}

async function seedUserData(services) {
  const { anchorageStore, harbourStore, tideStore } = await createStores({
    ...services,
    cryptography: { ...services.cryptography, createUuid: () => ANCHORAGE_ID },
  });
  await harbourStore.toggleFavourite('dahouet');
  await tideStore.saveAllowance({ source: 'gauge', belowPredictionM: 0.1 });
  await anchorageStore.saveAnchorage({
    name: 'Test anchorage',
    lat: 48.6,
    lon: -2.6,
    referencePointId: 'fr-dahouet',
    draughtChoice: 'keel',
    depthSource: 'dryingHeight',
    measuredDepthM: 2,
    sounderOffsetM: 0,
    measuredAt: '2027-06-04T07:05:00.000Z',
  });
  const startMs = Date.parse('2027-06-04T17:05:00+02:00');
  const alerts = await loadStoredValue(services.keyValueStore, {
    key: 'alerts',
    schema: z.array(alertSchema),
    defaultValue: [],
  });
  await alerts.saveValue([
    {
      id: 'test-alert',
      subject: { kind: 'harbour', harbourId: 'dahouet' },
      subjectName: 'Dahouët',
      timeZone: 'Europe/Paris',
      eventKind: 'opening',
      eventMs: startMs,
      scheduledEventsMs: [startMs],
      leadMin: 30,
      originalInterval: { startMs, endMs: Date.parse('2027-06-04T22:17:00+02:00') },
    },
  ]);
}

function listHostElements(node) {
  if (Array.isArray(node)) return node.flatMap(listHostElements);
  if (node === null || typeof node === 'string') return [];
  return [node, ...listHostElements(node.children)];
}

/** Everything that a user can read or hear, including the labels inside drawings. */
export function listTexts(elements) {
  return elements
    .flatMap(({ props, children }) => [
      (children ?? []).filter((child) => typeof child === 'string').join(''),
      props.accessibilityLabel,
      props['aria-label'],
      props.accessibilityHint,
      props.accessibilityValue?.text,
      props['aria-valuetext'],
      props.content,
      props.value,
    ])
    .filter((text) => typeof text === 'string' && text !== '');
}

export function listDrawingPaths(elements) {
  return elements.map(({ props }) => props.d).filter(Boolean);
}
