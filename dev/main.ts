import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import App from '../src/App';
import { createStore } from '../src/store/createStore';
import { browserDevice } from './browserDevice';
import './page.css';

const isDemo = new URLSearchParams(window.location.search).has('demo');
const store = createStore(
  createAsyncStorage(isDemo ? 'wortbiber-demo' : 'wortbiber'),
);

if (isDemo) {
  const { seedDemo } = await import('./demo');
  await seedDemo(store);
}

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root'),
  initialProps: { services: { store, device: browserDevice } },
});
