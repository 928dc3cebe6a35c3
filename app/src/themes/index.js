import { PixelRatio, Platform } from 'react-native';

const BROWSER_FONT_SIZE = 16;

const isWeb = Platform.OS === 'web';

/** A text size that follows the reader's setting. Phones scale text themselves; browsers need rem. */
const textSize = (points) => (isWeb ? `${points / BROWSER_FONT_SIZE}rem` : points);

const type = (points, fontWeight = 'normal') => ({
  fontSize: textSize(points),
  lineHeight: textSize(points * 1.5),
  fontWeight,
});

const BAR_GROWTH = 1.15;

/** A title shares its bar with buttons, so like the phone's own it grows only a little. */
const barTitle = (points) => {
  const limited = (size) => (isWeb ? `min(${textSize(size)}, ${size * BAR_GROWTH}px)` : size);
  return {
    style: { fontSize: limited(points), lineHeight: limited(points * 1.5) },
    maxFontSizeMultiplier: BAR_GROWTH,
  };
};

export default {
  colors: {
    ink: '#003A60',
    muted: '#2B5A73',
    action: '#C4163F',
    good: '#14602F',
    waiting: '#7A4300',
    error: '#8C1D18',
    band: '#92DDF6',
    card: '#DDF3FF',
    ground: '#FFFFFF',
    outline: '#4F89A6',
    line: '#D5E4EC',
    goodTint: '#E2F4E7',
    waitingTint: '#FFF1D6',
    errorTint: '#FDE9E7',
    // The first two are also in the tiles: see scripts/makeTiles.js.
    mapLand: '#EEF6EA',
    mapSea: '#C9EAF7',
    mapParcel: 'rgba(20, 96, 47, 0.25)',
    mapUser: '#1A73E8',
    scrim: 'rgba(0, 30, 50, 0.55)',
    clear: 'transparent',
  },
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 },
  radius: 6,
  sizes: {
    touch: 48,
    button: 55,
    input: 53,
    avatar: 50,
    icon: 24,
    column: 680,
    wideColumn: 1040,
    desktop: 960,
  },
  // iOS finds a font by the family name inside its file, and Android by the file's name.
  fonts:
    Platform.OS === 'ios'
      ? { en: 'Noto Sans', si: 'Noto Sans Sinhala', ta: 'Noto Sans Tamil' }
      : { en: 'NotoSans', si: 'NotoSansSinhala', ta: 'NotoSansTamil' },
  type: {
    display: type(36, 'bold'),
    figure: type(24, 'bold'),
    title: type(20, 'bold'),
    heading: type(18, 'bold'),
    strong: type(16, 'bold'),
    body: type(16),
    small: type(14),
    // Tab labels, counts and initials sit in shapes that cannot grow, as in the phone's own apps.
    fixed: { fontSize: 13, lineHeight: 20, fontWeight: 'normal' },
  },
  /** Props for a header's title. Tamil letters are wide, and read well a size smaller. */
  barTitles: { en: barTitle(20), si: barTitle(20), ta: barTitle(18) },
  pen: {
    stroke: '#003A60',
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  },
  pressed: { opacity: 0.65 },
  shadow: { boxShadow: '0 2px 8px rgba(0, 30, 50, 0.25)' },
  /** A length that grows with the reader's text size: the width at which a line should wrap. */
  withText: (points) => (isWeb ? textSize(points) : points * PixelRatio.getFontScale()),
};
