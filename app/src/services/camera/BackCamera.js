import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import askInTurn from '../askInTurn';

// The list of cameras is empty both while it loads and when there are none.
const DEVICE_WAIT_MS = 3000;

const useIsForeground = () => {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const change = AppState.addEventListener('change', (now) => setIsForeground(now === 'active'));
    return () => change.remove();
  }, []);
  return isForeground;
};

/**
 * The back camera's picture. It feeds one of vision-camera's outputs. `onState` must be
 * stable, and gets 'looking', 'denied' or 'missing'.
 */
const BackCamera = ({ output, onState, style }) => {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const isForeground = useIsForeground();

  useEffect(() => {
    if (hasPermission) return;
    const deny = () => onState('denied');
    if (canRequestPermission)
      askInTurn(requestPermission).then((granted) => granted || deny(), deny);
    else deny();
  }, [hasPermission, canRequestPermission, requestPermission, onState]);

  useEffect(() => {
    if (device || !hasPermission) return undefined;
    const timer = setTimeout(() => onState('missing'), DEVICE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [device, hasPermission, onState]);

  if (!hasPermission || !device) return null;
  return (
    <Camera
      style={style}
      device={device}
      outputs={[output]}
      isActive={isForeground}
      onStarted={() => onState('looking')}
      onError={() => onState('missing')}
    />
  );
};

export default BackCamera;
