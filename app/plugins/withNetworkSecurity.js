const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** @type {(androidDirectory: string, sourceSet: string, allowsHttp: boolean) => Promise<void>} */
async function writeSecurityConfig(androidDirectory, sourceSet, allowsHttp) {
  const outputDirectory = path.join(androidDirectory, 'app/src', sourceSet, 'res/xml');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'network_security_config.xml'),
    `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsHttp}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`,
  );
}

/**
 * Makes Android trust user-installed certificate authorities, and allows HTTP in debug builds only.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => {
  const configWithManifest = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return manifestConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (androidConfig) => {
      const androidDirectory = androidConfig.modRequest.platformProjectRoot;
      await writeSecurityConfig(androidDirectory, 'main', false);
      await writeSecurityConfig(androidDirectory, 'debug', true);
      await writeSecurityConfig(androidDirectory, 'debugOptimized', true);
      return androidConfig;
    },
  ]);
};
