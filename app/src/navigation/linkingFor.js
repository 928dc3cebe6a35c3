/** The phone app opens no links. The browser's twin keeps the screen in the address bar. */
export default () => undefined;
