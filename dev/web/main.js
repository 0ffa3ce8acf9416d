import './platformConstants';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { LocalPushGateway } from '../standIns/LocalPushGateway';
import { backend } from './backend';
import { device } from './device';

AppRegistry.registerComponent('Mendstep', () => App);
AppRegistry.runApplication('Mendstep', {
  rootTag: document.getElementById('root'),
  initialProps: { device, backend, pushGateway: new LocalPushGateway(backend.db) },
});
