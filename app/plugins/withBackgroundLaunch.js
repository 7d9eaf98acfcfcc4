const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const START_HOST_CALL = `    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())`;

/**
 * Starts JavaScript at launch. Expo starts it when a scene connects, and iOS may connect none when
 * it launches the app for a background task.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    const appDelegate = delegateConfig.modResults;
    appDelegate.contents = CodeGenerator.mergeContents({
      tag: 'background-launch',
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      newSrc: START_HOST_CALL,
      src: appDelegate.contents,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
