import { AppRegistry } from 'react-native';
import { name } from './app.json';
import Root from './src/Root.js';

AppRegistry.registerComponent(name, () => Root);
