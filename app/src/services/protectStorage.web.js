/** Asks the browser not to clear the queue to make room. Pages on plain HTTP cannot ask. */
export default () => navigator.storage?.persist();
