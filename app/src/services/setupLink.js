/** The secret of the setup link that opened the app. Such links open only in a browser. */
export default () => null;
