import { View as FullView } from 'react-native-web';
import domElement from './domElement';

/**
 * The `View` that web/reactNative.js gives the app. react-native-web's sets up a size observer and a
 * touch responder for each, so it is kept for the few that ask for one.
 */
const View = ({ accessible, collapsable, ...props }) =>
  'onLayout' in props || 'onStartShouldSetResponder' in props ? (
    <FullView {...props} />
  ) : (
    domElement('div', 'view', props)
  );

export default View;
