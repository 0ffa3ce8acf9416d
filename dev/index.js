// The entry of native debug builds: the phone's adapters, and the emulators of `npm run dev`.
import '../src/device/polyfills';
import { AppRegistry, NativeModules } from 'react-native';
import App from '../App';
import appConfig from '../app.json';
import { device } from '../src/device';
import { PHONE_BACKEND_OPTIONS } from '../src/device/firebase';
import { createEmulatorBackend } from './createEmulatorBackend';
import { DEFAULT_PORTS } from './stack/ports';
import { LocalPushGateway } from './standIns/LocalPushGateway';

// The emulators run on the machine that served this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const backend = createEmulatorBackend({
  host: hostname,
  ports: DEFAULT_PORTS,
  ...PHONE_BACKEND_OPTIONS,
});
const pushGateway = new LocalPushGateway(backend.db);

const Root = () => <App device={device} backend={backend} pushGateway={pushGateway} />;

AppRegistry.registerComponent(appConfig.name, () => Root);
