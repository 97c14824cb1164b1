// Constructing an Intl formatter costs about 0.5 ms on Hermes, so instances are reused.
const formatCache = new Map();

function getCachedFormat(IntlFormat, languageTag, options) {
  const cacheKey = JSON.stringify([IntlFormat.name, languageTag, options]);
  if (!formatCache.has(cacheKey)) {
    formatCache.set(cacheKey, new IntlFormat(languageTag, options));
  }
  return formatCache.get(cacheKey);
}

export function getNumberFormat(locale, options) {
  return getCachedFormat(Intl.NumberFormat, locale.languageTag, options);
}

export function getDateTimeFormat(locale, options) {
  return getCachedFormat(Intl.DateTimeFormat, locale.languageTag, options);
}
