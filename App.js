import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { AppProviders } from './components/startup/AppProviders';

// StartupGate hides the splash screen.
SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.js$/);

export function App({ services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
