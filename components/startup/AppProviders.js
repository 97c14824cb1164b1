import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BadgeAwardsProvider } from '../../context/BadgeAwardsContext';
import { DependenciesContext } from '../../context/DependenciesContext';
import { LocaleProvider } from '../../context/LocaleContext';
import { PaletteProvider } from '../../context/PaletteContext';
import { StartupGate } from './StartupGate';

export function AppProviders({ dependencies, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesContext value={dependencies}>
          <LocaleProvider>
            <PaletteProvider>
              <StartupGate>
                <BadgeAwardsProvider>{children}</BadgeAwardsProvider>
              </StartupGate>
            </PaletteProvider>
          </LocaleProvider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
