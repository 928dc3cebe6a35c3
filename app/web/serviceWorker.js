/* eslint-disable no-restricted-globals, no-underscore-dangle -- Workbox looks for this exact name */
import { precacheAndRoute } from 'workbox-precaching';

// Only the app's own files are kept, all or none of a version. API calls always go to the server.
precacheAndRoute(self.__WB_MANIFEST, { ignoreURLParametersMatching: [/.*/], cleanURLs: false });

// A new version shows at the next start. An open page is never reloaded, as it may hold typed text.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
