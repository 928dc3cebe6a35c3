// First, so that they load while the rest of the script runs.
import './loadFonts';
import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import './fonts.css';

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
