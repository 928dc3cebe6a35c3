import theme from './index';
import styleFrom from './styleFrom';

const { colors } = theme;

/** The states that badges, notices and toasts show. Each has an icon, so colour is never alone. */
const tones = {
  info: { color: 'ink', tint: colors.card, icon: 'information-outline' },
  good: { color: 'good', tint: colors.goodTint, icon: 'check-circle' },
  waiting: { color: 'waiting', tint: colors.waitingTint, icon: 'clock-outline' },
  error: { color: 'error', tint: colors.errorTint, icon: 'alert-circle' },
};

export const tinted = styleFrom((tone) => ({ backgroundColor: tones[tone].tint }));

export default tones;
