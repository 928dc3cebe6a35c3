import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';
import './fonts.css';

const AFTER_START_MS = 1000;

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Left to the first name in another script, the fonts would hold up its list and leave it blank.
setTimeout(() => {
  for (const weight of ['normal', 'bold']) document.fonts.load(`${weight} 1rem NotoSans`, 'aකக');
}, AFTER_START_MS);
