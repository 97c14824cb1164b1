// The omitted keys configure native builds, and their paths are relative to the repository root.
const { icon, ios, android, plugins, ...sharedConfig } = require('../app.config');

module.exports = {
  ...sharedConfig,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
