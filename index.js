import './src/device/polyfills';
import { FIREBASE_API_KEY, FIREBASE_PROJECT_ID } from '@env';
import { AppRegistry } from 'react-native';
import App from './App';
import appConfig from './app.json';
import { device } from './src/device';
import { createPhoneBackend } from './src/device/firebase';

const backend = createPhoneBackend({ apiKey: FIREBASE_API_KEY, projectId: FIREBASE_PROJECT_ID });

// To deliver pushes, also pass `pushGateway`: an implementation of src/api/PushGateway.js.
const Root = () => <App device={device} backend={backend} />;

AppRegistry.registerComponent(appConfig.name, () => Root);
