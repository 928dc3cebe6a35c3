import { useDeferredValue } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Grip from './Grip';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** How far down something is being dragged. It changes without a render. */
export const useShift = () => useSharedValue(0);

/** A view that follows a `shift`. */
export const Shifted = ({ shift, style, ...props }) => {
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: shift.get() }] }));
  return <Animated.View style={[style, following]} {...props} />;
};

const Draggable = ({ shift, onLift, onDrop, testID }) => {
  const pan = usePanGesture({
    testID,
    minDistance: 2,
    onActivate: () => {
      'worklet';

      shift.set(0);
      scheduleOnRN(onLift);
    },
    onUpdate: (event) => {
      'worklet';

      shift.set(event.translationY);
    },
    onDeactivate: (event) => {
      'worklet';

      scheduleOnRN(onDrop, event.canceled ? 0 : event.translationY);
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <Grip testID={testID} />
    </GestureDetector>
  );
};

/**
 * Writes how far it is dragged into `shift`, and tells when that starts and ends. A gesture costs as
 * much to set up as the rest of its row, so the rows are drawn first.
 */
export const DragHandle = (props) =>
  useDeferredValue(true, false) ? <Draggable {...props} /> : <Grip />;
