import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { AppProviders } from './components/startup/AppProviders';

// StartupGate hides the splash screen.
SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.js$/);

/**
 * `dependencies` is `{ store, services }`. The entry point creates it once per process: Android can
 * remount App while earlier actions are still running, and two stores would overwrite each other.
 */
export function App({ dependencies }) {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
