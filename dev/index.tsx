// The entry point of a phone's debug build: the real native services, with fake billing and ads.
import '../src/polyfills';
import { AppRegistry, NativeModules } from 'react-native';
import { name as appName } from '../app.json';
import App from '../src/App';
import { createNativeServices } from '../src/services/native';
import { createFakeCommerce } from './fakes/commerce';

// `npm run dev` starts the server on the machine that serves this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const services = createNativeServices(
  createFakeCommerce(`http://${hostname}:8080`),
);
const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
