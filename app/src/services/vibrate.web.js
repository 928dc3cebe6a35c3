// A browser's pattern starts with the buzz, and is refused until the page has been touched.
export default ([, ...pattern]) =>
  navigator.userActivation?.hasBeenActive && navigator.vibrate?.(pattern);
