const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'HalftideWatch',
  displayName: config.name,
  icon: `../../${config.icon}`,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  frameworks: ['SwiftUI', 'WatchConnectivity', 'WidgetKit'],
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
