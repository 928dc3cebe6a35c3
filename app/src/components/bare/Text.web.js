import { StyleSheet } from 'react-native';
import domElement from './domElement';

/**
 * React Native's Text for words that take no touches and hold no other Text. Half of a screen's
 * elements are such, and react-native-web would give each a responder, an observer and two contexts.
 */
const BareText = ({
  style,
  numberOfLines,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  accessibilityLanguage,
  ...props
}) =>
  domElement('div', 'text', {
    ...props,
    style: [
      style,
      selectable && styles.selectable,
      numberOfLines && [styles.clamped, { WebkitLineClamp: numberOfLines }],
    ],
  });

const styles = StyleSheet.create({
  selectable: { userSelect: 'text' },
  clamped: {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    maxWidth: '100%',
    overflow: 'clip',
  },
});

export default BareText;
