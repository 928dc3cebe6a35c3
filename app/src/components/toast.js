import Toast from 'react-native-toast-message';

/** Shows a short message that goes by itself. `tone` is good, info, waiting or error. */
export default (message, tone = 'good') =>
  Toast.show({
    type: 'notice',
    text1: message,
    props: { tone },
    visibilityTime: tone === 'good' ? 2500 : 6000,
  });
