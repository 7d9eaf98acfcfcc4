import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import {
  listLocalModules,
  projectDirectory,
  readProjectFile,
  readSources,
  runAutolinking,
} from './project.mjs';

const { Manifest } = configPlugins.AndroidConfig;
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const { modules } = runAutolinking('resolve', 'android');
const { dependencies } = runAutolinking('react-native-config', 'android');
const libraryDirectories = [
  ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
  ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
];
/** The manifests that Gradle merges, except those of Maven dependencies. The app's is first. */
const manifests = await Promise.all(
  [path.join(projectDirectory, 'android/app'), ...libraryDirectories]
    .map((directory) => path.join(directory, MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => Manifest.readAndroidManifestAsync(manifestPath)),
);
const mainActivity = Manifest.getMainActivityOrThrow(manifests[0]);

const getName = (element) => element.$['android:name'];

function findIntentFilter(component, actionName) {
  return component['intent-filter'].find(({ action }) => getName(action[0]) === actionName);
}

it('requests exactly the expected permissions', () => {
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const blockedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  const names = [...new Set(elements.map(getName))].filter((name) => !blockedNames.includes(name));

  assert.deepEqual(names.map((name) => name.replace('android.permission.', '')).sort(), [
    'ACCESS_MEDIA_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'DETECT_SCREEN_CAPTURE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('exports the documents provider to the system only', () => {
  const provider = manifests
    .flatMap(({ manifest }) => manifest.application?.[0].provider ?? [])
    .find((element) => getName(element).startsWith('app.hayloft.provider.'));

  assert.deepEqual(
    { ...provider.$ },
    {
      'android:name': 'app.hayloft.provider.DriveDocumentsProvider',
      'android:authorities': '${applicationId}.documents',
      'android:exported': 'true',
      'android:grantUriPermissions': 'true',
      'android:permission': 'android.permission.MANAGE_DOCUMENTS',
    },
  );
  assert.ok(findIntentFilter(provider, 'android.content.action.DOCUMENTS_PROVIDER'));
});

for (const [action, attribute, expectedValue] of [
  ['SEND', 'android:mimeType', '*/*'],
  ['SEND_MULTIPLE', 'android:mimeType', '*/*'],
  ['VIEW', 'android:scheme', 'hayloft'],
]) {
  it(`receives ${action} intents for ${expectedValue}`, () => {
    const { data } = findIntentFilter(mainActivity, `android.intent.action.${action}`);
    assert.equal(data[0].$[attribute], expectedValue);
  });
}

for (const method of ['onCreate', 'onNewIntent']) {
  it(`retypes a shared text file first in ${method}`, () => {
    const pattern = `fun ${method}\\([^}]*retypeTextFileShare\\(intent\\)[^}]*super\\.${method}`;
    assert.match(readSources('android/app/src/main', 'MainActivity.kt'), new RegExp(pattern));
  });
}

it('discards a redelivered share before expo-sharing reads it', () => {
  assert.match(
    readSources('android/app/src/main', 'MainActivity.kt'),
    /fun onCreate\(savedInstanceState:[^}]*discardRedeliveredShare\([^}]*super\.onCreate/,
  );
});

it('declares no dependency on Firebase or Google Play services', () => {
  const gradlePaths = libraryDirectories
    .flatMap((directory) => [`${directory}/build.gradle`, `${directory}/build.gradle.kts`])
    .filter((gradlePath) => existsSync(gradlePath));
  const vendorPattern = /com\.google\.(firebase|mlkit|android\.(gms|play))|installreferrer/;

  assert.notEqual(gradlePaths.length, 0);
  assert.deepEqual(
    gradlePaths.filter((gradlePath) => vendorPattern.test(readProjectFile(gradlePath))),
    [],
  );
});

it('keeps the data of the app out of cloud backups', () => {
  assert.equal(Manifest.getMainApplicationOrThrow(manifests[0]).$['android:allowBackup'], 'false');
});

it('forbids HTTP in release builds', () => {
  assert.match(
    readProjectFile('android/app/src/main/res/xml/network_security_config.xml'),
    /cleartextTrafficPermitted="false"/,
  );
});

it('requires the API level of AuthenticationRequiredException', () => {
  assert.match(readProjectFile('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
});

for (const moduleName of listLocalModules('android')) {
  it(`links the Kotlin class of ${moduleName}`, () => {
    const { projects } = modules.find(({ packageName }) => packageName === moduleName);
    const [{ sourceDir, modules: classes }] = projects;
    assert.notEqual(classes.length, 0);
    for (const { classifier } of classes) {
      const source = readProjectFile(
        `${sourceDir}/src/main/java/${classifier.replaceAll('.', '/')}.kt`,
      );
      assert.match(source, new RegExp(`class ${classifier.split('.').at(-1)} : Module`));
    }
  });
}
