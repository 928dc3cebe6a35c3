import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// A new array on each render would rebuild the camera session.
const FORMATS = ['qr-code'];

/** Decodes on the phone with ML Kit, whose usage reporting the app's manifest removes. */
export default (onText) =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: (codes) => codes.forEach(({ rawValue }) => rawValue && onText(rawValue)),
    // A frame that cannot be decoded is followed by another.
    onError: () => {},
  });
