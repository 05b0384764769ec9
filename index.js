import { createDeviceServices } from './src/native/createDeviceServices';
import { registerApp } from './src/native/registerApp';

registerApp(createDeviceServices());
