// The one finger that has yet to press its key, as { identifier, element, onPress, isFinal }.
let held = null;

const heldAmong = (touches) =>
  [...touches].find(({ identifier }) => identifier === held?.identifier);

const isOnHeldKey = ({ clientX, clientY }) => {
  const { left, right, top, bottom } = held.element.getBoundingClientRect();
  return clientX > left && clientX < right && clientY > top && clientY < bottom;
};

/**
 * A browser's touch handlers for a keypad's key. A click comes several events after the finger has
 * left, and not at all if the other thumb is down. So, as on a phone's keyboard, a key is pressed
 * when its finger lifts or the next one lands. A key that `isFinal` is then given up instead.
 */
export default (onPress, isFinal) => ({
  onTouchStart: ({ currentTarget: element, touches, changedTouches }) => {
    const earlier = heldAmong(touches);
    const landed = [...changedTouches].find(({ target }) => element.contains(target));
    const isOvertaken = earlier && earlier.identifier !== landed.identifier;
    if (isOvertaken && !held.isFinal && isOnHeldKey(earlier)) held.onPress();
    held = { identifier: landed.identifier, element, onPress, isFinal };
  },
  onTouchEnd: (event) => {
    const lifted = heldAmong(event.changedTouches);
    if (!lifted) return;
    // A touch at the key's edge, or whose click cannot be stopped, is left to the browser to judge.
    if (event.cancelable && isOnHeldKey(lifted)) {
      event.preventDefault();
      held.onPress();
    }
    held = null;
  },
  onTouchCancel: () => {
    held = null;
  },
});
