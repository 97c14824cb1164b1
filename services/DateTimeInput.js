import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { ErrorText } from '../components/ui/ErrorText';
import { PickerButton } from '../components/ui/PickerButton';
import { MIN_PICKER_YEAR } from '../constants/limits';
import { usePalette } from '../context/PaletteContext';
import { MIN_TOUCH_SIZE } from '../design/metrics';

const MINIMUM_DATE = new Date(MIN_PICKER_YEAR, 0);

function IosDateTimeInput({ mode, label, value, onChange }) {
  const palette = usePalette();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      value={value}
      minimumDate={MINIMUM_DATE}
      onValueChange={(_event, date) => onChange(date)}
      themeVariant={palette.colorScheme}
      accentColor={palette.accent}
      style={{ alignSelf: 'flex-start', minHeight: MIN_TOUCH_SIZE }}
    />
  );
}

// Android has no "datetime" mode, so the date dialog is followed by the time dialog.
function AndroidDateTimeInput({ mode, label, value, valueText, onChange }) {
  const [error, setError] = useState(null);

  function openDialog(dialogMode, initialDate, onSelect) {
    setError(null);
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: initialDate,
      minimumDate: MINIMUM_DATE,
      onValueChange: (_event, date) => onSelect(date),
      onError: setError,
    });
  }

  function selectDate(date) {
    if (mode === 'datetime') {
      openDialog('time', date, onChange);
    } else {
      onChange(date);
    }
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={valueText}
        onPress={() => openDialog('date', value, selectDate)}
      />
      {error && <ErrorText message="The picker didn’t open. Please try again." />}
    </>
  );
}

/** Edits the Date in `value`. `mode` is "date" or "datetime". */
export const DateTimeInput = Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;
