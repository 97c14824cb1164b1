import { screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { Linking } from 'react-native';
import { AppProviders } from '../components/startup/AppProviders';
import { DateTimeInput } from '../services/DateTimeInput';
import { createStore } from '../storage/store';
import { createFakeServices, createTestDependencies } from './fakeServices';
import { advanceTime } from './userActions';

// Called once for each React commit of the app.
export const renderSpy = jest.fn();

/** Renders the real routes and store over `services`, by default those of a fresh install. */
export async function launchApp(services = createFakeServices(), initialUrl = '/') {
  const dependencies = {
    store: createStore(services.keyValueStore),
    services: { ...services, DateTimeInput },
  };
  // The URL arrives as on iOS and Android, not as renderRouter's path, so that the scheme is
  // parsed.
  getLinkingURL.mockReturnValue(initialUrl);
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  await renderRouter('./app', {
    initialUrl: null,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={renderSpy}>
        <AppProviders dependencies={dependencies}>{children}</AppProviders>
      </Profiler>
    ),
  });
  await advanceTime(0);
  return services;
}

/** Launches the app with `buildState(stateOverrides)` stored, and returns its services. */
export async function renderApp(stateOverrides, initialUrl) {
  const { services } = await createTestDependencies(stateOverrides);
  return launchApp(services, initialUrl);
}

export async function restartApp(services) {
  await screen.unmount();
  await launchApp(services);
}
