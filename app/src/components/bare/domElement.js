import { StyleSheet } from 'react-native';

/**
 * A browser's element with React Native's `style` and `testID`, over a class of web/page.css. Other
 * props go to it as they are, where react-native-web would look for over a hundred of its own.
 */
export default (Tag, baseClass, { style, testID, ...props }) => {
  const [classes, inlineStyle] = StyleSheet(style);
  return (
    <Tag
      {...props}
      className={`${baseClass} ${classes}`}
      style={inlineStyle}
      data-testid={testID}
    />
  );
};
