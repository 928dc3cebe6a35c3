import { useRef } from 'react';
import { moved } from '../../services/map/mercator';

const TAP_SLOP = 8;

/** Where the fingers are on average, how many there are, and how far apart. */
const gripOf = ({ touches }) => {
  const [first, second = first] = touches;
  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)),
  };
};

/** A view's responder props that pan, pinch and tap a map. */
export default ({ view, onMove, onTap }) => {
  const gesture = useRef();
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent }) => {
      const tap = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      gesture.current = { view, grip: gripOf(nativeEvent), tap };
      // Keeps a scrolling screen from taking the drag over.
      return true;
    },
    onResponderMove: ({ nativeEvent }) => {
      const grip = gripOf(nativeEvent);
      const { view: from, grip: start, tap } = gesture.current;
      if (grip.fingers !== start.fingers) {
        gesture.current = { view, grip };
        return;
      }
      const [dx, dy] = [grip.x - start.x, grip.y - start.y];
      if (tap && Math.hypot(dx, dy) < TAP_SLOP) return;
      gesture.current.tap = undefined;
      onMove(moved(from, { dx, dy, zoomBy: Math.log2(grip.spread / start.spread) }));
    },
    onResponderRelease: () => gesture.current.tap && onTap(gesture.current.tap),
  };
};
