const { execSync } = require('node:child_process');

/** Returns CHROMIUM_PATH, or the Chromium on PATH. Playwright downloads no browser here. */
function findChromiumPath() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser').toString().trim()
  );
}

module.exports = { findChromiumPath };
