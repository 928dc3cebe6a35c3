import { useImperativeHandle } from 'react';
import { View } from 'react-native';

let page = null;

const WebView = ({ ref, onMessage }) => {
  useImperativeHandle(ref, () => {
    const post = (data) => onMessage({ nativeEvent: { data } });
    page = { post, groups: page?.groups ?? [] };
    return {
      injectJavaScript: (script) =>
        script.startsWith('getData()') && post(JSON.stringify(page.groups)),
    };
  });
  return <View testID='web-view' />;
};

/** Stands in for the web view below the signature library, and speaks as that library's page does. */
export const webView = {
  library: { WebView },
  /** Draws on a clean page. Each stroke is an array of { x, y }. */
  sign(strokes) {
    page.groups = strokes.map((points) => ({ color: 'black', points }));
    page.post('END');
  },
};
