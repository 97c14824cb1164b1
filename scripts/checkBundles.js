// Exports the Hermes bundles for both platforms and checks their contents and sizes.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { createTemporaryDirectory } = require('./temporaryDirectory');

const MAX_BYTECODE_BYTE_COUNT = 4_600_000;
const MAX_ASSET_BYTE_COUNT = 1_300_000;

const outputDirectory = createTemporaryDirectory();

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function getFileSize(relativePath) {
  return fs.statSync(path.join(outputDirectory, relativePath)).size;
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', outputDirectory]);

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const bytecodeByteCount = getFileSize(bundle);
  const assetPaths = new Set(assets.map((asset) => asset.path));
  const assetByteCount = [...assetPaths].reduce(
    (sum, assetPath) => sum + getFileSize(assetPath),
    0,
  );
  console.log(`${platform}: bytecode ${bytecodeByteCount} bytes, assets ${assetByteCount} bytes`);

  assert.ok(sources.includes('/App.js'), `Expected project-relative sources: platform=${platform}`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    [],
  );
  assert.ok(
    bytecodeByteCount <= MAX_BYTECODE_BYTE_COUNT,
    `Bytecode exceeds ${MAX_BYTECODE_BYTE_COUNT} bytes`,
  );
  assert.ok(assetByteCount <= MAX_ASSET_BYTE_COUNT, `Assets exceed ${MAX_ASSET_BYTE_COUNT} bytes`);
}
