module.exports = {
  dependencies: {
    // iOS has a QR reader of its own, so ML Kit, which reports to Google, stays out of that build.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
