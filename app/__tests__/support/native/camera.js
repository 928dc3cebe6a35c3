import { useEffect } from 'react';
import { files } from './files';
import { permissions } from './permissions';

const showing = new Set();
let status = 'authorized';
let scene = null;

const imageOf = (width, height) => ({
  width,
  height,
  resizeAsync: async (...size) => imageOf(...size),
  saveToTemporaryFileAsync: async (format, quality) => {
    camera.saved.push({ width, height, format, quality });
    return files.cache(scene);
  },
});

const photoOutput = {
  capturePhoto: async () => ({ toImageAsync: async () => imageOf(1440, 1920), dispose() {} }),
};

const requestPermission = () => permissions.ask(['camera']);

const Camera = ({ outputs, isActive, onStarted }) => {
  useEffect(() => {
    if (!isActive) return undefined;
    onStarted();
    showing.add(outputs[0]);
    return () => showing.delete(outputs[0]);
  }, [outputs, isActive, onStarted]);
  return null;
};

/** Stands in for vision-camera itself, whose JavaScript cannot load without its C++. */
export const camera = {
  library: {
    Camera,
    CommonResolutions: {},
    usePhotoOutput: () => photoOutput,
    useCameraDevice: () => 'back camera',
    useCameraPermission: () => ({
      hasPermission: status === 'authorized',
      canRequestPermission: status === 'not-determined',
      requestPermission,
    }),
    useObjectOutput: ({ onObjectsScanned }) => onObjectsScanned,
  },
  /** The size and format of each photo that was saved. */
  saved: [],
  /** The bytes of the photos to come. */
  pointAt: (bytes) => {
    scene = bytes;
  },
  setPermission: (value) => {
    status = value;
  },
  isLooking: () => showing.size > 0,
  /** One frame with a QR code in it. */
  show: (value) => showing.forEach((output) => output([{ type: 'qr', value }])),
};
