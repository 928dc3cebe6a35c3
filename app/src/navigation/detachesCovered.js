import { Platform } from 'react-native';

/**
 * Whether navigators take covered screens out of the layout. In a browser that makes every row of
 * a covered list measure zero, so that the list draws all its thousands of rows to fill itself.
 */
export default Platform.OS !== 'web';
