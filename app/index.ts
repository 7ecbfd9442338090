import { deviceServices, startApp } from './src/startApp';

startApp(deviceServices());
