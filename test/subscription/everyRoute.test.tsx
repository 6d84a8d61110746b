import { listDrawingPaths, listRouteUrls, listTexts, visitRoutes } from './routeAudit';

const URLS = listRouteUrls();
/** The test clock's time, which a screen may show as "now". */
const CLOCK_TIME = '09:05';

const LAST_TRIAL_DAY = { entitlement: 'trial', time: '2027-06-02T09:05:00+02:00' };
const ALTERED_TIDES = {
  'reference-points.json': (points) =>
    points.map((point) => ({
      ...point,
      amplitudesM: point.amplitudesM.map((amplitudeM) => 0.8 * amplitudeM),
      phasesDeg: point.phasesDeg.map((phaseDeg) => (phaseDeg + 120) % 360),
    })),
};

let lastTrialDay;
let expired;
let expiredWithAlteredTides;

beforeAll(async () => {
  lastTrialDay = await visitRoutes(URLS, LAST_TRIAL_DAY);
  expired = await visitRoutes(URLS, { entitlement: 'expired' });
  expiredWithAlteredTides = await visitRoutes(URLS, {
    entitlement: 'expired',
    files: ALTERED_TIDES,
  });
}, 600_000);

function listTextsWithTimes(elements) {
  return listTexts(elements).filter((text) =>
    /\b\d\d:\d\d\b/.test(text.replaceAll(CLOCK_TIME, '')),
  );
}

function listUnlabelledControls(elements) {
  return elements
    .filter(({ type, props }) => type === 'TextInput' || (props.accessible && props.onClick))
    .filter(({ type, props }) => {
      const hasRole = type === 'TextInput' || props.role || props.accessibilityRole;
      return !hasRole || !(props.accessibilityLabel || props['aria-label']);
    })
    .map((element) => `${element.type}: ${JSON.stringify(element.children).slice(0, 200)}`);
}

test.each(['/harbours', '/harbour/dahouet', '/tides', '/anchorages', '/alerts', '/widgets'])(
  'the audit finds the times of %s during the trial',
  (url) => {
    expect(listTextsWithTimes(lastTrialDay[url])).not.toEqual([]);
  },
);

test('the audit detects altered tides during the trial', async () => {
  const altered = await visitRoutes(['/tides'], { ...LAST_TRIAL_DAY, files: ALTERED_TIDES });
  expect(listTextsWithTimes(altered['/tides'])).not.toEqual(
    listTextsWithTimes(lastTrialDay['/tides']),
  );
});

test('every route that shows times announces the last 24 hours', () => {
  const silentUrls = URLS.filter(
    (url) =>
      listTextsWithTimes(lastTrialDay[url]).length > 0 &&
      !listTexts(lastTrialDay[url]).includes('Trial ends tomorrow at 09:05'),
  );
  expect(silentUrls).toEqual([]);
});

describe.each(URLS)('%s', (url) => {
  test('shows no time while expired', () => {
    expect(listTextsWithTimes(expired[url])).toEqual([]);
  });

  test('has no text that depends on the tide while expired', () => {
    expect(listTexts(expiredWithAlteredTides[url])).toEqual(listTexts(expired[url]));
  });

  test('has no drawing that depends on the tide while expired', () => {
    expect(listDrawingPaths(expiredWithAlteredTides[url])).toEqual(listDrawingPaths(expired[url]));
  });

  test('gives every control a role and a label', () => {
    expect(listUnlabelledControls([...lastTrialDay[url], ...expired[url]])).toEqual([]);
  });
});
