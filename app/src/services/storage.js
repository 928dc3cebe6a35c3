import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// On phones the name is a file's, so other characters are spelled by their codes.
const asFileName = (name) => name.replace(/[^a-z0-9.-]/g, (other) => `_${other.charCodeAt(0)}_`);

/** A named store: SQLite on phones and IndexedDB in browsers, each with an atomic `setMany`. */
export default (name) => createAsyncStorage(`tea-grower-${asFileName(name)}`);
