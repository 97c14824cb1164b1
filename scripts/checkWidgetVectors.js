// Runs the widget vectors on the platform-free Kotlin or Swift file. Needs kotlinc or swiftc on
// PATH.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const path = require('node:path');
const vectors = require('../test/widget/vectors.json');
const { createTemporaryDirectory } = require('./temporaryDirectory');

const KOTLIN_SOURCE =
  'modules/sugartide-native/android/src/main/java/app/sugartide/widget/WidgetSnapshot.kt';
const SWIFT_SOURCE = 'widgets/streak/WidgetSnapshot.swift';

function runCommand(command, args) {
  return execFileSync(command, args, { encoding: 'utf8' }).trim();
}

function compileKotlinRunner() {
  const jarPath = path.join(createTemporaryDirectory(), 'runner.jar');
  runCommand('kotlinc', [KOTLIN_SOURCE, 'test/widget/Main.kt', '-include-runtime', '-d', jarPath]);
  return ({ now, languageTag, snapshot }) => {
    const fields = Object.entries(snapshot).map(([name, value]) => `${name}=${value}`);
    return runCommand('java', ['-jar', jarPath, now, languageTag, ...fields]);
  };
}

function compileSwiftRunner() {
  // The other Swift files import Apple's frameworks, so only their syntax can be checked.
  for (const sourcePath of runCommand('git', ['ls-files', '*.swift']).split('\n')) {
    runCommand('swiftc', ['-parse', sourcePath]);
  }
  const executablePath = path.join(createTemporaryDirectory(), 'runner');
  runCommand('swiftc', [SWIFT_SOURCE, 'test/widget/main.swift', '-o', executablePath]);
  return ({ now, languageTag, snapshot }) =>
    runCommand(executablePath, [now, languageTag, JSON.stringify(snapshot)]);
}

const language = process.argv[2];
assert.ok(['kotlin', 'swift'].includes(language), `Expected kotlin or swift, received ${language}`);
const runVector = language === 'kotlin' ? compileKotlinRunner() : compileSwiftRunner();

for (const vector of vectors) {
  const [dayCount, timerSec, savings] = runVector(vector).split('|');
  assert.deepEqual(
    { name: vector.name, dayCount: Number(dayCount), timerSec: Number(timerSec), savings },
    { name: vector.name, ...vector.expected },
  );
}
console.log(`${language}: ${vectors.length} widget vectors match`);
