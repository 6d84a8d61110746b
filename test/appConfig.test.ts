const PRODUCTION_SETTINGS = {
  APP_VARIANT: 'production',
  HALFTIDE_APP_ID: 'com.example.halftide',
  HALFTIDE_DATA_HOST_URL: 'https://data.example.com',
};

afterEach(() => jest.restoreAllMocks());

function loadConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  jest.resetModules();
  return jest.requireActual('../app.config').default;
}

test('the default variant cannot replace an installed production app', () => {
  const config = loadConfig({ HALFTIDE_APP_ID: 'com.example.halftide' });

  expect(config).toMatchObject({
    scheme: 'halftide-dev',
    ios: { bundleIdentifier: 'com.example.halftide.dev' },
    android: { package: 'com.example.halftide.dev' },
  });
});

test('the production variant passes the data host to the app', () => {
  expect(loadConfig(PRODUCTION_SETTINGS).extra.dataHostUrl).toBe('https://data.example.com');
});

test.each([
  ['HALFTIDE_APP_ID', ''],
  ['HALFTIDE_DATA_HOST_URL', ''],
  ['HALFTIDE_DATA_HOST_URL', 'http://data.example.com'],
  ['APP_VARIANT', 'prod'],
])('a production build is refused when %s is "%s"', (name, value) => {
  expect(() => loadConfig({ ...PRODUCTION_SETTINGS, [name]: value })).toThrow(name);
});
