import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { Modal } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { usePalette } from '../../context/PaletteContext';
import { ICON_SIZE } from '../../design/metrics';
import { prioritizeCurrencies, searchCurrencies } from '../../domain/currencies';
import { useCurrencies } from '../../hooks/useCurrencies';
import { NavigationBar } from '../navigation/NavigationBar';
import { ListRow } from '../ui/ListRow';
import { ModalScreen } from '../ui/ModalScreen';
import { ScreenList } from '../ui/ScreenList';
import { TextField } from '../ui/TextField';

const MAX_COUNTRY_COUNT = 3;

function formatCountryNames(countryNames) {
  const text = countryNames.slice(0, MAX_COUNTRY_COUNT).join(', ');
  const omittedCount = countryNames.length - MAX_COUNTRY_COUNT;
  return omittedCount > 0 ? `${text} and ${omittedCount} more` : text;
}

export function CurrencyPicker({ value, onChange, onClose }) {
  const palette = usePalette();
  const locale = useLocale();
  const [query, setQuery] = useState('');
  const currencies = prioritizeCurrencies(useCurrencies(), [value, locale.currency]);
  const matches = searchCurrencies(currencies, query);
  const hasNoMatch = currencies.length > 0 && matches.length === 0;

  function selectCurrency(code) {
    onChange(code);
    onClose();
  }

  return (
    <Modal animationType="slide" aria-label="Currency" onRequestClose={onClose}>
      <ModalScreen>
        <NavigationBar title="Currency" isModal onExit={onClose} />
        <ScreenList
          data={matches}
          keyExtractor={(currency) => currency.code}
          header={
            <TextField
              label="Search by code or country"
              hint={hasNoMatch ? 'Nothing matches. Try a code like EUR, or a country.' : undefined}
              autoCorrect={false}
              value={query}
              onChange={setQuery}
            />
          }
          renderItem={({ item: { code, countryNames } }) => (
            <ListRow
              role="radio"
              aria-checked={code === value}
              label={code}
              description={formatCountryNames(countryNames)}
              trailing={code === value && <Check size={ICON_SIZE} color={palette.accent} />}
              onPress={() => selectCurrency(code)}
            />
          )}
        />
      </ModalScreen>
    </Modal>
  );
}
