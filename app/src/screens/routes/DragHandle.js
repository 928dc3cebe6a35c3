import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import Icon from '../../components/Icon';
import theme from '../../themes';

/** Writes how far it is dragged into the shared value `shift`, and tells when that starts and ends. */
const DragHandle = ({ shift, onLift, onDrop, testID }) => {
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
      <View collapsable={false} testID={testID} style={styles.handle}>
        <Icon name='drag-horizontal-variant' color='muted' />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  handle: {
    width: theme.sizes.touch,
    height: theme.sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default DragHandle;
