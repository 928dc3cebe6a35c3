export default (length) => window.crypto.getRandomValues(new Uint8Array(length));
