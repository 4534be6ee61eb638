// First, because uuid needs it.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { device } from './src/device/phone/device';
import { createStore } from './src/store/createStore';

const store = createStore(createAsyncStorage('wortbiber'));
const services = { store, device };

function Wortbiber() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Wortbiber);
