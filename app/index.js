import { AppRegistry } from 'react-native';
import { name } from './app.json';
import createRoot from './src/Root.js';

const Root = createRoot();

AppRegistry.registerComponent(name, () => Root);
