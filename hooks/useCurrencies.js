import { useEffect, useState } from 'react';
import { FlagType, getAllCountries } from 'react-native-country-picker-modal';
import { listCurrencies } from '../domain/currencies';

export function useCurrencies() {
  const [currencies, setCurrencies] = useState([]);

  useEffect(() => {
    // FlagType.EMOJI reads bundled data. FlagType.FLAT and the library's components use the
    // network.
    getAllCountries(FlagType.EMOJI).then((countries) => setCurrencies(listCurrencies(countries)));
  }, []);

  return currencies;
}
