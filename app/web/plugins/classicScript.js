/**
 * Loads the app as a classic script. Chromium compiles one in full when the service worker stores
 * it, and never keeps that for a module, whose functions are then compiled at their first use.
 */
const classicScript = () => ({
  name: 'classic-script',
  config: () => ({
    build: { cssCodeSplit: false, rolldownOptions: { output: { format: 'iife' } } },
  }),
  transformIndexHtml: {
    order: 'post',
    handler: (html) => html.replace('<script type="module" crossorigin', '<script defer'),
  },
});

export default classicScript;
