const EVENTS = ['online', 'offline', 'visibilitychange'];

/** Calls back when the network changes or the tab comes to the front. Returns the way to stop. */
export default (onHint) => {
  const listener = () => document.hidden || onHint();
  EVENTS.forEach((event) => window.addEventListener(event, listener));
  return () => EVENTS.forEach((event) => window.removeEventListener(event, listener));
};
