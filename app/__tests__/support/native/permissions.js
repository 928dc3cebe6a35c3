let open = null;

/**
 * Android's permission dialogs. While `isManual`, one stays open until it is answered, and a second
 * is refused unseen, as on a phone. Otherwise everything is granted.
 */
export const permissions = {
  isManual: false,
  /** The permissions of each dialog that was shown. */
  asked: [],
  ask: (names) =>
    new Promise((resolve) => {
      if (!permissions.isManual || open) {
        resolve(!open);
        return;
      }
      permissions.asked.push(names);
      open = resolve;
    }),
  answer(isGranted) {
    open(isGranted);
    open = null;
  },
  nativeModule: {
    async requestMultiplePermissions(names) {
      const answer = (await permissions.ask(names)) ? 'granted' : 'denied';
      return Object.fromEntries(names.map((name) => [name, answer]));
    },
  },
};
