const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

/** Returns the path of a new directory that is removed when the process exits. */
function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'sugartide-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true }));
  return directory;
}

module.exports = { createTemporaryDirectory };
