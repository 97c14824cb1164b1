import { listCurrencies, searchCurrencies } from '../../domain/currencies';

const CURRENCIES = listCurrencies([
  { cca2: 'AS', name: 'American Samoa', currency: ['USD'] },
  { cca2: 'AQ', name: 'Antarctica', currency: [] },
  { cca2: 'AU', name: 'Australia', currency: ['AUD'] },
  { cca2: 'HR', name: 'Croatia', currency: ['HRK'] },
  { cca2: 'RE', name: 'Réunion', currency: ['EUR'] },
  { cca2: 'US', name: 'United States', currency: ['USD'] },
]);

test('lists a country with a retired currency under its successor', () => {
  expect(CURRENCIES).toContainEqual({ code: 'EUR', countryNames: ['Croatia', 'Réunion'] });
});

test('lists a currency’s issuing country first', () => {
  expect(CURRENCIES).toContainEqual({
    code: 'USD',
    countryNames: ['United States', 'American Samoa'],
  });
});

test('lists code matches before country matches', () => {
  expect(searchCurrencies(CURRENCIES, 'us').map(({ code }) => code)).toEqual(['USD', 'AUD']);
});

test('ignores letter case, accents and outer spaces in the query', () => {
  expect(searchCurrencies(CURRENCIES, ' REUNION ')).toEqual([
    { code: 'EUR', countryNames: ['Réunion'] },
  ]);
});
