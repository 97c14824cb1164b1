import { createContext, use, useEffect, useState } from 'react';
import { useDependencies } from './DependenciesContext';
import { subscribeToForeground } from './foreground';

const LocaleContext = createContext(null);

export function LocaleProvider({ children }) {
  const { services } = useDependencies();
  const [locale, setLocale] = useState(services.getLocale);

  // Android changes the language and the clock format without restarting the app.
  useEffect(() => subscribeToForeground(() => setLocale(services.getLocale())), [services]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale() {
  return use(LocaleContext);
}
