import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';

// Each branch loads its own modules, because the other platform's modules throw on import.
async function createServices() {
  if (Platform.OS === 'web') {
    return require('./preview/previewServices').createPreviewServices();
  }
  return require('../services/deviceServices').createDeviceServices();
}

const servicesPromise = createServices();

function DevelopmentApp() {
  const [services, setServices] = useState(null);
  useEffect(() => {
    servicesPromise.then(setServices);
  }, []);
  return services && <App services={services} />;
}

registerRootComponent(DevelopmentApp);
