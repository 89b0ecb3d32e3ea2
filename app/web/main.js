import '../index.js';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
