import { useState } from 'react';
import { updateSettings } from '../actions/settings';
import { useDependencies, useStoredValue } from '../context/DependenciesContext';

export function useSettings() {
  const dependencies = useDependencies();
  const settings = useStoredValue('settings');
  const [saveError, setSaveError] = useState(null);

  function changeSettings(changes) {
    setSaveError(null);
    updateSettings(dependencies, changes).catch(setSaveError);
  }

  return { settings, changeSettings, saveError };
}
