/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'HalftideWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  // An empty object makes the plugin copy the app's group.
  entitlements: {},
});
