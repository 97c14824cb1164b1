const assert = require('node:assert/strict');
const { test } = require('node:test');
const { XcodeProject } = require('@bacons/xcode');
const { default: plist } = require('@expo/plist');
const { readText, resolveOwnModule } = require('./projectFiles');

const APP_GROUP_ID = 'group.app.sugartide';

const readPlist = (filePath) => plist.parse(readText(filePath));
const infoPlist = readPlist('ios/Sugartide/Info.plist');
const { targets } = XcodeProject.open('ios/Sugartide.xcodeproj/project.pbxproj').rootObject.props;
const findTarget = (name) => targets.find(({ props }) => props.name === name);

test('the app embeds the widget extension', () => {
  const { buildPhases } = findTarget('Sugartide').props;
  const embedPhase = buildPhases.find(({ props }) => props.name === 'Embed Foundation Extensions');

  assert.equal(embedPhase.props.files[0].props.fileRef.props.path, 'SugartideWidget.appex');
});

test('the widget extension supports iOS 16.4', () => {
  const deploymentTarget = findTarget('SugartideWidget').getDefaultBuildSetting(
    'IPHONEOS_DEPLOYMENT_TARGET',
  );

  assert.equal(String(deploymentTarget), '16.4');
});

for (const filePath of [
  'ios/Sugartide/Sugartide.entitlements',
  'ios/.targets/SugartideWidget/generated.entitlements',
]) {
  test(`${filePath} has the app group`, () => {
    assert.deepEqual(readPlist(filePath)['com.apple.security.application-groups'], [APP_GROUP_ID]);
  });
}

for (const filePath of [
  'modules/sugartide-native/ios/SugartideNativeModule.swift',
  'widgets/streak/StreakTimelineProvider.swift',
]) {
  test(`${filePath} uses the shared snapshot location`, () => {
    assert.ok(readText(filePath).includes(`appGroupId = "${APP_GROUP_ID}"`));
    assert.ok(readText(filePath).includes('snapshotPath = "widget/snapshot.json"'));
  });
}

for (const filePath of [
  'ios/Sugartide/PrivacyInfo.xcprivacy',
  'widgets/streak/PrivacyInfo.xcprivacy',
]) {
  test(`${filePath} declares no tracking and no collected data`, () => {
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = readPlist(filePath);

    assert.deepEqual([NSPrivacyTracking, NSPrivacyCollectedDataTypes], [false, []]);
  });
}

test('the iOS module is autolinked', () => {
  assert.equal(resolveOwnModule('apple').modules[0].class, 'SugartideNativeModule');
});

test('the app asks only for the camera and the photo library', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageKeys, ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('the app has no background mode', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

test('AsyncStorage is excluded from iCloud backup', () => {
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
});
