const RETIRED_CURRENCY_SUCCESSORS = {
  ANG: 'XCG',
  BGN: 'EUR',
  BYR: 'BYN',
  CUC: 'CUP',
  HRK: 'EUR',
  MRO: 'MRU',
  SLL: 'SLE',
  STD: 'STN',
  SVC: 'USD',
  VEF: 'VES',
  ZWL: 'ZWG',
};

function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

// An ISO 4217 code starts with the code of its issuing country, which is listed first.
function listCountryNames(code, countries) {
  return [
    ...countries.filter(({ cca2 }) => code.startsWith(cca2)),
    ...countries.filter(({ cca2 }) => !code.startsWith(cca2)),
  ].map((country) => country.name);
}

/** Returns `{ code, countryNames }` for each currency in `countries`, ordered by code. */
export function listCurrencies(countries) {
  const countriesByCode = new Map();
  for (const country of countries) {
    for (const listedCode of country.currency) {
      const code = RETIRED_CURRENCY_SUCCESSORS[listedCode] ?? listedCode;
      countriesByCode.set(code, (countriesByCode.get(code) ?? new Set()).add(country));
    }
  }
  return [...countriesByCode.keys()].sort().map((code) => ({
    code,
    countryNames: listCountryNames(code, [...countriesByCode.get(code)]),
  }));
}

/** Returns the currencies whose code matches `query`, then those whose country matches it. */
export function searchCurrencies(currencies, query) {
  const searchText = normalizeSearchText(query);
  const codeMatches = [];
  const countryMatches = [];
  for (const currency of currencies) {
    const countryNames = currency.countryNames.filter((name) =>
      normalizeSearchText(name).includes(searchText),
    );
    if (currency.code.toLowerCase().startsWith(searchText)) {
      codeMatches.push(currency);
    } else if (countryNames.length > 0) {
      countryMatches.push({ ...currency, countryNames });
    }
  }
  return [...codeMatches, ...countryMatches];
}

/** Moves the currencies in `preferredCodes` to the front. */
export function prioritizeCurrencies(currencies, preferredCodes) {
  return [
    ...currencies.filter(({ code }) => preferredCodes.includes(code)),
    ...currencies.filter(({ code }) => !preferredCodes.includes(code)),
  ];
}
