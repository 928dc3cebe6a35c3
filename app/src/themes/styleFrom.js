import { StyleSheet } from 'react-native';

/**
 * Makes a function that gives the style for a value, of which there are few, and makes each once.
 * A browser turns such styles into classes, and would set any others on each element.
 */
export default (describe) => {
  const made = new Map();
  return (value) => {
    if (!made.has(value)) made.set(value, StyleSheet.create({ style: describe(value) }).style);
    return made.get(value);
  };
};
