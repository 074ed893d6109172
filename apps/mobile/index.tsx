import { registerRootComponent } from 'expo';
import { App } from './src/app';
import { createDeviceServices } from './src/device/create-device-services';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App services={services} />);
