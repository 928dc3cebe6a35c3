/* What the app's own code gets for 'react-native'. Libraries get react-native-web as it is. */
export * from 'react-native-web';
export { default as View } from '../src/components/bare/View.web';
