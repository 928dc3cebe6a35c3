// React Navigation works without react-native-screens, which in a browser only brings in the whole
// of react-native-web.
module.exports = null;
