// Prebuilds both platforms in a temporary copy and checks the result. It needs no platform SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { createTemporaryDirectory } = require('./temporaryDirectory');

const PREBUILD_INPUTS = [
  'app.config.js',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'widgets',
];
const CHECK_FILES = ['ios.js', 'android.js'].map((name) =>
  path.join(__dirname, 'nativeChecks', name),
);

const projectDirectory = createTemporaryDirectory();
for (const inputPath of PREBUILD_INPUTS) {
  fs.cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
}
fs.symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));

const options = {
  cwd: projectDirectory,
  stdio: 'inherit',
  env: { APPLE_TEAM_ID: 'UNSIGNED00', ...process.env },
};
execFileSync('npx', ['expo', 'prebuild', '--no-install'], options);
execFileSync(process.execPath, ['--test', '--test-reporter=spec', ...CHECK_FILES], options);
