import tray from './tray';

const listeners = new Set();

/** The app's notifications. They are shown on the device alone, with no push vendor behind them. */
const Notifier = {
  /** Asks for permission. Resolves with a push token for POST /devices, of which this one has none. */
  async register(channelName) {
    await tray.prepare(channelName);
    return null;
  },

  /** Calls back with each `{ title, body }` that is pushed. Returns a function that stops it. */
  onMessage(callback) {
    listeners.add(callback);
    return () => {
      listeners.delete(callback);
    };
  },

  /** Shows nothing if the user has refused notifications. */
  showLocal: (title, body) => tray.show(title, body),
};

/** Hands a message to the listeners, as a push sender would. */
export const fireMessage = (message) => listeners.forEach((callback) => callback(message));

export default Notifier;
