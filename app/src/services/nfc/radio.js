import { Platform } from 'react-native';
import androidRadio from './androidRadio';
import iosRadio from './iosRadio';

/*
 * A radio has `open({ onTouch, onChange })`, which resolves with its state, `close()`, `ask(prompt)`
 * and perhaps `openSettings()`. A touch is { uid, read(), isWritable(), write(text) }. `write`
 * resolves with the text read back, or with nothing if only another touch can tell.
 */
export default Platform.OS === 'ios' ? iosRadio : androidRadio;
