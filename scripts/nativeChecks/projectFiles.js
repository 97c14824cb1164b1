// Paths are relative to the working directory, which is the prebuilt copy of the project.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

function listFiles(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => fs.statSync(filePath).isFile());
}

/** Returns the app's own module as autolinking resolves it for "apple" or "android". */
function resolveOwnModule(platform) {
  const { modules } = JSON.parse(
    execSync(`npx expo-modules-autolinking resolve --platform ${platform} --json`),
  );
  return modules.find(({ packageName }) => packageName === 'sugartide-native');
}

module.exports = { readText, listFiles, resolveOwnModule };
