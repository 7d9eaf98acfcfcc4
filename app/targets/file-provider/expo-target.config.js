/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'file-provider',
  name: 'HayloftFileProvider',
  displayName: config.name,
  bundleIdentifier: '.file-provider',
  deploymentTarget: '16.4',
  frameworks: ['CryptoKit', 'FileProvider', 'Security'],
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
});
