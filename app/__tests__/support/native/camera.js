import { useEffect } from 'react';

const showing = new Set();
let status = 'authorized';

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
    useCameraDevice: () => 'back camera',
    useCameraPermission: () => ({
      hasPermission: status === 'authorized',
      canRequestPermission: false,
      requestPermission: camera.refuse,
    }),
    useObjectOutput: ({ onObjectsScanned }) => onObjectsScanned,
  },
  refuse: async () => false,
  setPermission: (value) => {
    status = value;
  },
  isLooking: () => showing.size > 0,
  /** One frame with a QR code in it. */
  show: (value) => showing.forEach((output) => output([{ type: 'qr', value }])),
};
