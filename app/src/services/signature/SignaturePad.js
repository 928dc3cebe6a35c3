import { useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

// Only the canvas: the library's own frame and English buttons are hidden.
const PAGE_STYLE = `
  body, html, .m-signature-pad { width: 100%; height: 100%; margin: 0; }
  .m-signature-pad { position: absolute; top: 0; left: 0; border: none; box-shadow: none; }
  .m-signature-pad--body { position: absolute; top: 0; right: 0; bottom: 0; left: 0; border: none; }
  .m-signature-pad--footer { display: none; }`;

/**
 * Fills its parent. After each stroke, `onStrokes` gets all of them as arrays of { x, y }. They are
 * read instead of the library's own SVG, which has an element for every few points.
 */
const SignaturePad = ({ pen, onStrokes }) => {
  const canvas = useRef();
  return (
    <SignatureCanvas
      ref={canvas}
      webStyle={PAGE_STYLE}
      penColor={pen.stroke}
      minDistance={2}
      onEnd={() => canvas.current.getData()}
      onGetData={(json) =>
        onStrokes(
          JSON.parse(json)
            .map(({ points }) => points)
            .filter((points) => points.length > 0),
        )
      }
    />
  );
};

export default SignaturePad;
