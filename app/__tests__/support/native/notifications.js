/** The notification tray. `shown` is what Notifee was asked to display. */
export const notifications = {
  shown: [],
  nativeModule: {
    addListener() {},
    removeListeners() {},
    requestPermission: async () => ({ authorizationStatus: 1 }),
    displayNotification: async (notification) => notifications.shown.push(notification),
  },
};
