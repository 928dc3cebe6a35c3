import vibrate from './vibrate';

/** One short buzz: it worked. */
export const buzz = () => vibrate([0, 60]);

/** Two longer ones: look at the screen. */
export const buzzWarning = () => vibrate([0, 150, 100, 150]);
