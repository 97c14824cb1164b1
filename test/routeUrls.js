const fs = require('node:fs');
const path = require('node:path');

const ROUTE_DIRECTORY = path.resolve(__dirname, '../app/(main)');

const ROUTE_PARAMS = {
  targetId: 'soda',
  slipId: 'slip',
  cravingId: 'craving',
  skipId: 'skip',
  cardId: 'card-0',
  photoId: 'before',
  firstId: 'before',
  secondId: 'after',
};

function convertToUrl(filePath) {
  const pathname = `/${filePath}`
    .replace('/(tabs)', '')
    .replace(/(\/index)?\.js$/, '')
    .replace(/\[(\w+)\]/g, (_match, paramName) => ROUTE_PARAMS[paramName]);
  const query = /\/(new|compare)$/.test(pathname) ? `?${new URLSearchParams(ROUTE_PARAMS)}` : '';
  return `${pathname || '/'}${query}`;
}

/** Returns a URL for every route behind the disclaimer, naming the ids in ROUTE_PARAMS. */
function listRouteUrls() {
  return fs
    .readdirSync(ROUTE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('_layout.js'))
    .map(convertToUrl);
}

module.exports = { listRouteUrls };
