import assert from 'node:assert/strict';
import path from 'node:path';
import { it } from 'node:test';
import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import {
  listLocalModules,
  projectDirectory,
  readProjectFile,
  readSources,
  runAutolinking,
} from './project.mjs';

const { Target, XcodeUtils } = configPlugins.IOSConfig;
const APP_GROUP_ID = 'group.app.hayloft.drive';
const EXTENSION_POINTS = {
  HayloftFileProvider: 'com.apple.fileprovider-nonui',
  HayloftFileProviderUI: 'com.apple.fileprovider-actionsui',
  'expo-sharing-extension': 'com.apple.share-services',
};

const project = XcodeUtils.getPbxproj(projectDirectory);
const { modules } = runAutolinking('resolve', 'apple');

function getBuildSetting(targetName, settingName) {
  const { buildSettings } = Target.getXCBuildConfigurationFromPbxproj(project, { targetName });
  return XcodeUtils.unquote(buildSettings[settingName]);
}

function readPlist(targetName, settingName) {
  const text = readProjectFile(path.join('ios', getBuildSetting(targetName, settingName)));
  return { ...plist.default.parse(text) };
}

it('embeds exactly the expected extensions', () => {
  const [{ files }] = Object.values(project.hash.project.objects.PBXCopyFilesBuildPhase);
  const names = files.map(({ comment }) => comment.split('.appex')[0]);
  assert.deepEqual(names.sort(), Object.keys(EXTENSION_POINTS));
});

for (const targetName of ['Hayloft', ...Object.keys(EXTENSION_POINTS)]) {
  it(`entitles ${targetName} to the App Group and nothing else`, () => {
    assert.deepEqual(readPlist(targetName, 'CODE_SIGN_ENTITLEMENTS'), {
      'com.apple.security.application-groups': [APP_GROUP_ID],
    });
  });
}

for (const [targetName, extensionPoint] of Object.entries(EXTENSION_POINTS)) {
  it(`registers ${targetName} for ${extensionPoint}`, () => {
    const { NSExtension } = readPlist(targetName, 'INFOPLIST_FILE');
    assert.equal(NSExtension.NSExtensionPointIdentifier, extensionPoint);
  });

  it(`builds ${targetName} for the same iOS version as the app`, () => {
    assert.equal(
      getBuildSetting(targetName, 'IPHONEOS_DEPLOYMENT_TARGET'),
      getBuildSetting('Hayloft', 'IPHONEOS_DEPLOYMENT_TARGET'),
    );
  });
}

it("gives the share extension the app's name", () => {
  const { CFBundleDisplayName } = readPlist('expo-sharing-extension', 'INFOPLIST_FILE');
  assert.equal(CFBundleDisplayName, 'Hayloft');
});

for (const targetName of ['HayloftFileProvider', 'HayloftFileProviderUI']) {
  it(`includes the principal class of ${targetName}`, () => {
    const [, target] = Target.findNativeTargetByName(project, targetName);
    const sources = readSources(
      `targets/${target.fileSystemSynchronizedGroups[0].comment}`,
      '.swift',
    );
    const { NSExtension } = readPlist(targetName, 'INFOPLIST_FILE');
    const className = NSExtension.NSExtensionPrincipalClass.split('.').at(-1);
    assert.match(sources, new RegExp(`class ${className}:`));
  });

  it(`gives ${targetName} the app's version`, () => {
    const { CFBundleShortVersionString } = readPlist('Hayloft', 'INFOPLIST_FILE');
    assert.equal(getBuildSetting(targetName, 'MARKETING_VERSION'), CFBundleShortVersionString);
  });

  it(`shows ${targetName} as Hayloft`, () => {
    assert.equal(getBuildSetting(targetName, 'INFOPLIST_KEY_CFBundleDisplayName'), 'Hayloft');
  });
}

it("keeps the provider's documents in the App Group", () => {
  const { NSExtension } = readPlist('HayloftFileProvider', 'INFOPLIST_FILE');
  assert.equal(NSExtension.NSExtensionFileProviderDocumentGroup, APP_GROUP_ID);
});

it('registers the URL scheme that the unlock sheet opens', () => {
  const [, scheme] = readSources('targets/file-provider-ui', '.swift').match(/"(\w+):\/\/unlock"/);
  const { CFBundleURLTypes } = readPlist('Hayloft', 'INFOPLIST_FILE');
  assert.ok(CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes(scheme)));
});

it('uses the entitled App Group in TypeScript and Swift', () => {
  assert.ok(readProjectFile('src/platform/expo/sharedDirectory.ts').includes(`'${APP_GROUP_ID}'`));
  assert.ok(readSources('targets/file-provider', '.swift').includes(`"${APP_GROUP_ID}"`));
});

for (const name of ['appGroupId', 'keychainService', 'copiesDirectoryName', 'changeIdFileName']) {
  it(`declares the same ${name} in the app and in the provider`, () => {
    const pattern = new RegExp(`let ${name} = ".+"`);
    assert.equal(
      readSources('modules/hayloft-provider', '.swift').match(pattern)[0],
      readSources('targets/file-provider', '.swift').match(pattern)[0],
    );
  });
}

it('requests exactly the expected permissions', () => {
  const keys = Object.keys(readPlist('Hayloft', 'INFOPLIST_FILE'));
  assert.deepEqual(keys.filter((key) => key.endsWith('UsageDescription')).sort(), [
    'NSFaceIDUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('requests exactly the expected background modes', () => {
  const { UIBackgroundModes } = readPlist('Hayloft', 'INFOPLIST_FILE');
  assert.deepEqual(UIBackgroundModes.sort(), ['audio', 'fetch', 'processing']);
});

it('adopts the scene life cycle', () => {
  assert.ok(readPlist('Hayloft', 'INFOPLIST_FILE').UIApplicationSceneManifest);
});

it('starts JavaScript without waiting for a scene', () => {
  assert.match(readProjectFile('ios/Hayloft/AppDelegate.swift'), /\.initializeReactHost\(/);
});

for (const moduleName of listLocalModules('ios')) {
  it(`links the Swift class of ${moduleName}`, () => {
    const { modules: classes } = modules.find(({ packageName }) => packageName === moduleName);
    const sources = readSources(`modules/${moduleName}/ios`, '.swift');
    assert.notEqual(classes.length, 0);
    for (const { class: className } of classes)
      assert.match(sources, new RegExp(`class ${className}: Module`));
  });
}
