/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'file-provider-ui',
  name: 'HayloftFileProviderUI',
  displayName: config.name,
  bundleIdentifier: '.file-provider-ui',
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
});
