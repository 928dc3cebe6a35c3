import { outlineOfStrokes } from '@tea-grower/domain/signature';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const pointOf = ({ nativeEvent }) => ({ x: nativeEvent.locationX, y: nativeEvent.locationY });

const SignaturePad = ({ pen, onStrokes }) => {
  const strokes = useRef([]);
  const [outline, setOutline] = useState('');
  const extend = (event) => {
    strokes.current.at(-1).push(pointOf(event));
    setOutline(outlineOfStrokes(strokes.current));
  };
  return (
    <View
      style={styles.pad}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        strokes.current = [...strokes.current, []];
        extend(event);
      }}
      onResponderMove={extend}
      onResponderRelease={() => onStrokes(strokes.current)}
    >
      <Svg width='100%' height='100%'>
        <Path d={outline} {...pen} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { flex: 1, touchAction: 'none', userSelect: 'none', cursor: 'crosshair' },
});

export default SignaturePad;
