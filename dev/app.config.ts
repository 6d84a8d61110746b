import type { ExpoConfig } from 'expo/config';

/** The dev project runs in Expo Go, a development build or a browser, so it needs no plugins. */
const config: ExpoConfig = {
  name: 'Halftide Dev',
  // A development build opens the QR code only if the root project has the same slug.
  slug: 'halftide',
  version: '1.0.0',
  scheme: 'halftide-dev',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
