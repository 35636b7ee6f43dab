// The release entry point. It hands in no billing, ad or push vendor.
import './src/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { createNativeServices } from './src/services/native';

const services = createNativeServices({
  apiBaseUrl: process.env.API_BASE_URL || null,
});
const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
