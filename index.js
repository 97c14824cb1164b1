import { registerRootComponent, requireNativeModule } from 'expo';
import { App } from './App';
import { createDeviceServices } from './services/deviceServices';
import { createStore } from './storage/store';

const services = createDeviceServices(requireNativeModule('SugartideNative'));
const dependencies = { store: createStore(services.keyValueStore), services };

registerRootComponent(() => <App dependencies={dependencies} />);
