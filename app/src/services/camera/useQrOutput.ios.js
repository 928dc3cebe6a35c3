import { useObjectOutput } from 'react-native-vision-camera';

const TYPES = ['qr'];

/** Decodes with the system's own reader, so ML Kit is not linked on iOS. */
export default (onText) =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: (codes) => codes.forEach(({ value }) => value && onText(value)),
  });
