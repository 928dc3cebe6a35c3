import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import Icon from '../../components/Icon';
import theme from '../../themes';

const Grip = (props) => (
  <View collapsable={false} style={styles.handle} {...props}>
    <Icon name='drag-horizontal-variant' color='muted' />
  </View>
);

/** Writes how far it is dragged into the shared value `shift`, and tells when that starts and ends. */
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

/** A gesture costs as much to set up as the rest of its row, so the rows are drawn first. */
const DragHandle = (props) => (useDeferredValue(true, false) ? <Draggable {...props} /> : <Grip />);

const styles = StyleSheet.create({
  handle: {
    width: theme.sizes.touch,
    height: theme.sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default DragHandle;
