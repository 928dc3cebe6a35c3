import jsQR from 'jsqr';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

const FRAME_GAP_MS = 120;
const DECODE_WIDTH = 480;
const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

const decodeFrame = (video, canvas) => {
  if (video.readyState < video.HAVE_CURRENT_DATA) return undefined;
  const width = Math.min(DECODE_WIDTH, video.videoWidth);
  const height = Math.round((video.videoHeight * width) / video.videoWidth);
  Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.drawImage(video, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
};

/** The browser's twin of QrCamera.js. */
const QrCamera = ({ onText, onState, style }) => {
  const video = useRef(null);
  const latestOnText = useRef(onText);
  latestOnText.current = onText;

  useEffect(() => {
    const canvas = document.createElement('canvas');
    let stream;
    let timer;
    let closed = false;

    const release = () => stream?.getTracks().forEach((track) => track.stop());
    const look = () => {
      const text = decodeFrame(video.current, canvas);
      timer = setTimeout(look, FRAME_GAP_MS);
      if (text) latestOnText.current(text);
    };
    const open = async () => {
      stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
      if (closed) return release();
      stream.getVideoTracks()[0].onended = () => onState('missing');
      video.current.srcObject = stream;
      await video.current.play();
      if (closed) return undefined;
      onState('looking');
      return look();
    };

    open().catch(
      ({ name }) => closed || onState(name === 'NotAllowedError' ? 'denied' : 'missing'),
    );
    return () => {
      closed = true;
      clearTimeout(timer);
      release();
    };
  }, [onState]);

  return (
    <View style={style}>
      <video ref={video} style={VIDEO_STYLE} muted playsInline aria-hidden />
    </View>
  );
};

export default QrCamera;
