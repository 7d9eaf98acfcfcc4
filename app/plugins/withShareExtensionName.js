const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

const INFO_PLIST_PATH = 'expo-sharing-extension/Info.plist';
const DISPLAY_NAME_VALUE = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/**
 * Gives the iOS share extension the app's name. expo-sharing names it after its target.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (iosConfig) => {
      const plistPath = path.join(iosConfig.modRequest.platformProjectRoot, INFO_PLIST_PATH);
      const plistText = await readFile(plistPath, 'utf8');
      await writeFile(plistPath, plistText.replace(DISPLAY_NAME_VALUE, config.name));
      return iosConfig;
    },
  ]);
