import { drawingOf } from '@tea-grower/domain/signature';
import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import theme from '../../themes';

const HEIGHT = 88;

/** A signature, drawn again from its lines. */
const Signature = ({ svg }) => {
  const { outline, box } = useMemo(() => drawingOf(svg), [svg]);
  const margin = Math.max(box.width, box.height) / 10;
  const frame = [box.x - margin, box.y - margin, box.width + 2 * margin, box.height + 2 * margin];
  return (
    <Svg testID='signature' width='100%' height={HEIGHT} viewBox={frame.join(' ')}>
      <Path d={outline} vectorEffect='non-scaling-stroke' {...theme.pen} />
    </Svg>
  );
};

export default Signature;
