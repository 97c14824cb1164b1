const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

// android.blockedPermissions would also remove these from debug builds, which need them for Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

async function writeReleaseManifest(config) {
  const releaseDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/release');
  await fs.mkdir(releaseDirectory, { recursive: true });
  await fs.writeFile(path.join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
  return config;
}

module.exports = function withReleasePermissions(config) {
  return withDangerousMod(config, ['android', writeReleaseManifest]);
};
