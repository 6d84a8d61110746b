import type { ExpoConfig } from 'expo/config';

/** The dev project runs in Expo Go, a development build or a browser, so it needs no plugins. */
const config: ExpoConfig = {
  name: 'Halftide Dev',
  slug: 'halftide',
  version: '1.0.0',
  scheme: 'halftide-dev',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/images/favicon.png' },
  experiments: { reactCompiler: true },
  extra: { dataHostPort: process.env.HALFTIDE_DEV_DATA_PORT },
};

export default config;
