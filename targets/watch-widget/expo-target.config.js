/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'HalftideComplication',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp.complication',
  deploymentTarget: '10.0',
  // An empty object makes the plugin copy the app's group.
  entitlements: {},
});
