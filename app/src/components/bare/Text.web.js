/* eslint-disable camelcase -- react-native-web's own name */
import { StyleSheet, unstable_createElement } from 'react-native-web';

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
  unstable_createElement('div', {
    ...props,
    style: [
      styles.text,
      style,
      selectable && styles.selectable,
      numberOfLines && [styles.clamped, { WebkitLineClamp: numberOfLines }],
    ],
  });

const styles = StyleSheet.create({
  text: {
    position: 'relative',
    boxSizing: 'border-box',
    margin: 0,
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    overflowWrap: 'break-word',
  },
  selectable: { userSelect: 'text' },
  clamped: {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    maxWidth: '100%',
    overflow: 'clip',
  },
});

export default BareText;
