/* A browser drags with its own pointer events. The phone's libraries would add a fifth to its script. */
import { useRef, useState } from 'react';
import { Animated } from 'react-native';
import Grip from './Grip';

export { View as GestureRoot } from 'react-native';

export const useShift = () => useState(() => new Animated.Value(0))[0];

export const Shifted = ({ shift, style, ...props }) => (
  <Animated.View style={[style, { transform: [{ translateY: shift }] }]} {...props} />
);

export const DragHandle = ({ shift, onLift, onDrop, testID }) => {
  const held = useRef(null);
  const isHeldBy = ({ pointerId }) => held.current?.pointerId === pointerId;
  const distanceTo = ({ clientY }) => clientY - held.current.clientY;
  const lift = ({ currentTarget, button, pointerId, clientY }) => {
    if (held.current || button !== 0) return;
    currentTarget.setPointerCapture(pointerId);
    held.current = { pointerId, clientY };
    shift.setValue(0);
    onLift();
  };
  const drop = (distance) => {
    held.current = null;
    onDrop(distance);
  };
  return (
    <Grip
      testID={testID}
      onPointerDown={lift}
      onPointerMove={(event) => isHeldBy(event) && shift.setValue(distanceTo(event))}
      onPointerUp={(event) => isHeldBy(event) && drop(distanceTo(event))}
      onLostPointerCapture={(event) => isHeldBy(event) && drop(0)}
    />
  );
};
