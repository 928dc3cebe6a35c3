import { Platform } from 'react-native';

/** Whether navigators take covered screens out of the layout. In a browser that loses their scrolling. */
export default Platform.OS !== 'web';
