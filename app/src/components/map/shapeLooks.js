import theme from '../../themes';

const { colors } = theme;

/** How both maps draw their shapes. */
export default {
  polygon: { stroke: colors.good, fill: colors.mapParcel, strokeWidth: 2 },
  line: { stroke: colors.ink, fill: 'none', strokeWidth: 3 },
};
