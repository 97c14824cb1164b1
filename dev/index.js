import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { createStore } from '../storage/store';
import { nativeModuleStandIn } from './nativeModuleStandIn';
import { keepCoveredScreenLayout } from './preview/coveredScreens';

// Each branch loads its own modules, because the other platform's modules throw on import.
async function createServices() {
  if (Platform.OS === 'web') {
    keepCoveredScreenLayout();
    return require('./preview/previewServices').createPreviewServices();
  }
  return require('../services/deviceServices').createDeviceServices(nativeModuleStandIn);
}

const dependenciesPromise = createServices().then((services) => ({
  store: createStore(services.keyValueStore),
  services,
}));

function DevelopmentApp() {
  const [dependencies, setDependencies] = useState(null);
  useEffect(() => {
    dependenciesPromise.then(setDependencies);
  }, []);
  return dependencies && <App dependencies={dependencies} />;
}

registerRootComponent(DevelopmentApp);
