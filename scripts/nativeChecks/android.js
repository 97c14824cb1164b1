const assert = require('node:assert/strict');
const path = require('node:path');
const { test } = require('node:test');
const { XML } = require('expo/config-plugins');
const { listFiles, readText, resolveOwnModule } = require('./projectFiles');

const MODULE_DIRECTORY = 'modules/sugartide-native/android/src/main';

async function readManifest(directory) {
  return (await XML.parseXMLAsync(readText(`${directory}/AndroidManifest.xml`))).manifest;
}

/** Lists the permissions whose tools:node attribute equals `mergeRule`. */
function listPermissions(manifest, mergeRule) {
  return manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

/** Returns "type/name" for each match of `pattern`, whose two groups are the type and the name. */
function matchResources(filePaths, pattern) {
  const text = filePaths.map(readText).join('\n');
  return Array.from(text.matchAll(pattern), ([, type, name]) => `${type}/${name}`);
}

test('the release manifest removes the network and overlay permissions', async () => {
  const manifest = await readManifest('android/app/src/release');

  assert.deepEqual(listPermissions(manifest, 'remove'), [
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

test('the main manifest has no microphone or foreground service permission', async () => {
  assert.deepEqual(listPermissions(await readManifest('android/app/src/main')), [
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('cloud backup is off', async () => {
  const { application } = await readManifest('android/app/src/main');

  assert.equal(application[0].$['android:allowBackup'], 'false');
});

test('the AsyncStorage database may grow to 256 MB', () => {
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
});

test('the Android module and its package are autolinked', () => {
  const [{ modules, packages }] = resolveOwnModule('android').projects;

  assert.equal(modules[0].classifier, 'app.sugartide.widget.SugartideNativeModule');
  assert.deepEqual(packages, ['app.sugartide.widget.WidgetLinkPackage']);
});

test('MainActivity clears a replayed link before React Native starts', () => {
  const source = readText('android/app/src/main/java/app/sugartide/MainActivity.kt');

  assert.match(source, /^import app\.sugartide\.widget\.clearReplayedLink$/m);
  assert.match(source, /clearReplayedLink\(intent, savedInstanceState\)[^}]*super\.onCreate\(/);
});

test('the widget receiver names a class that exists', async () => {
  const { application } = await readManifest(MODULE_DIRECTORY);
  const classPath = application[0].receiver[0].$['android:name'].replaceAll('.', '/');

  assert.ok(
    readText(`${MODULE_DIRECTORY}/java/${classPath}.kt`).includes(
      `class ${path.basename(classPath)} : AppWidgetProvider()`,
    ),
  );
});

test('every resource that the Kotlin and XML files name exists', () => {
  const sourcePaths = listFiles(MODULE_DIRECTORY).filter((filePath) =>
    /\.(kt|xml)$/.test(filePath),
  );
  const definedResources = [
    ...listFiles(`${MODULE_DIRECTORY}/res`).map((filePath) =>
      filePath.replace(/.*\/res\/([a-z]+).*\/(\w+)\.\w+$/, '$1/$2'),
    ),
    ...matchResources(sourcePaths, /<(color|string|style) name="(\w+)"/g),
    ...matchResources(sourcePaths, /@\+(id)\/(\w+)/g),
  ];
  const usedResources = [
    ...matchResources(sourcePaths, /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
    ...matchResources(sourcePaths, /@([a-z]+)\/(\w+)/g),
  ];

  assert.ok(usedResources.includes('layout/streak_widget'));
  assert.deepEqual(
    usedResources.filter((resource) => !definedResources.includes(resource)),
    [],
  );
});
