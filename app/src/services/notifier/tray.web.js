// Browsers notify only from a secure address, and those on phones only through the service worker.
export default {
  async prepare() {
    await globalThis.Notification?.requestPermission();
  },

  async show(title, body) {
    if (globalThis.Notification?.permission !== 'granted') return;
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(title, { body, icon: '/icon-192.png' });
  },
};
