import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { deleteOrphanedFiles } from '../../actions/startup';
import { startWidgetSync } from '../../actions/widget';
import { useDependencies, useStoreStatus } from '../../context/DependenciesContext';
import { FONT_ASSETS } from '../../design/textStyles';
import { UnreadableDataScreen } from './UnreadableDataScreen';

/** Renders `children` only once the fonts and the whole stored state have loaded. */
export function StartupGate({ children }) {
  const dependencies = useDependencies();
  const status = useStoreStatus();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    const stopWidgetSync = startWidgetSync(dependencies);
    dependencies.store.loadState();
    return stopWidgetSync;
  }, [dependencies]);

  useEffect(() => {
    if (status === 'ready') {
      // The next launch repeats a failed cleanup.
      deleteOrphanedFiles(dependencies).catch(() => {});
    }
  }, [dependencies, status]);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return status === 'ready' ? children : <UnreadableDataScreen status={status} />;
}
