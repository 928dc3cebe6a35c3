import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import Gate from '../redux/Gate';
import { useIsStoreOpen } from '../redux/hooks';
import ScreenBoundary from './ScreenBoundary';

// Long enough for the screen in front to be drawn with its records.
const PAUSE_MS = 300;

/** A screen that starts covered, such as another tab, is drawn in the first pause after a start. */
const useIsDue = (isCovered) => {
  const isStoreOpen = useIsStoreOpen();
  // Two states, as React forgets an update made in rendering while a transition of that state waits.
  const [wasShown, setShown] = useState(!isCovered);
  const [hasPaused, setPaused] = useState(false);
  if (!isCovered && !wasShown) setShown(true);
  const isDue = wasShown || hasPaused;
  useEffect(() => {
    if (isDue || !isStoreOpen) return undefined;
    const timer = setTimeout(() => startTransition(() => setPaused(true)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isDue, isStoreOpen]);
  return isDue;
};

/** What a navigator puts around each screen. */
const Scene = ({ children }) => {
  const isCovered = !useIsFocused();
  const isDue = useIsDue(isCovered);
  return (
    <Gate isShut={isCovered}>
      <ScreenBoundary>{isDue && children}</ScreenBoundary>
    </Gate>
  );
};

export default Scene;
