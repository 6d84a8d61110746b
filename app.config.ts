import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import englishTexts from './assets/locales/en.json';

const LANGUAGES = ['en', 'fr', 'nl'];
const ICON_BACKGROUND_COLOR = '#081C3E';

const VARIANTS = {
  development: { name: 'Halftide Dev', appIdSuffix: '.dev', scheme: 'halftide-dev', tag: '-dev' },
  production: { name: 'Halftide', appIdSuffix: '', scheme: 'halftide', tag: '' },
};

// Development is the default, so that a local build never replaces the installed store build.
const variantName = process.env.APP_VARIANT || 'development';
if (variantName !== 'development' && variantName !== 'production') {
  throw new Error(`APP_VARIANT must be "development" or "production", got "${variantName}".`);
}
const variant = VARIANTS[variantName];
const isProduction = variantName === 'production';

/** Returns an environment variable, which only the development variant may leave unset. */
function readSetting(name: string): string | undefined {
  const value = process.env[name]?.trim() || undefined;
  if (isProduction && value === undefined) {
    throw new Error(`${name} must be set when APP_VARIANT is "production".`);
  }
  return value;
}

const dataHostUrl = readSetting('HALFTIDE_DATA_HOST_URL');
if (isProduction && !dataHostUrl?.startsWith('https://')) {
  throw new Error(`HALFTIDE_DATA_HOST_URL must be an https URL, got "${dataHostUrl}".`);
}
const appId = (readSetting('HALFTIDE_APP_ID') ?? 'com.example.halftide') + variant.appIdSuffix;

const androidWidgets: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
    './node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  ],
  widgets: [
    {
      name: 'AccessWidget',
      label: 'Halftide',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      previewImage: './assets/images/widget-preview.png',
      // The platform's shortest period. It backs up the alarm set by modules/widget-bridge.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

const config: ExpoConfig = {
  name: variant.name,
  slug: 'halftide',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  scheme: variant.scheme,
  icon: `./assets/images/icon${variant.tag}.png`,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.HALFTIDE_APPLE_TEAM_ID || undefined,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    entitlements: {
      'com.apple.security.application-groups': [`group.${appId}`],
      // Lets a grounding alert through Sleep focus.
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: `./assets/images/adaptive-background${variant.tag}.png`,
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    // Without it, Android may deliver an alert or a widget refresh late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // The sitemap is a developer's screen that any link could open.
    ['expo-router', { sitemap: false }],
    // Both variants would otherwise claim the scheme of the dev server's QR code.
    ['expo-dev-client', { addGeneratedScheme: !isProduction }],
    'expo-font',
    'expo-sqlite',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification.png', color: '#0A5BC4' }],
    ['react-native-cloud-storage', { enableKeyValueStorage: true }],
    ['react-native-android-widget', androidWidgets],
    '@bacons/apple-targets',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { dataHostUrl },
};

export default config;
