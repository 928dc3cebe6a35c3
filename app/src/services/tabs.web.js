import { openDB } from 'idb';

const STORE = 'lock';

/** IndexedDB runs one writing transaction at a time, and ends it if its tab dies. */
const withOpenTransaction = async (name, task) => {
  const database = await openDB(`lock-${name}`, 1, {
    upgrade: (created) => created.createObjectStore(STORE),
  });
  try {
    const { store } = database.transaction(STORE, 'readwrite');
    await store.count();
    let isRunning = true;
    const result = Promise.resolve().then(task);
    const end = () => {
      isRunning = false;
    };
    result.then(end, end);
    // A transaction stays open only while it has a request to answer.
    while (isRunning) await store.count();
    return await result;
  } finally {
    database.close();
  }
};

/**
 * Runs `task` once every earlier task under the same name has ended, in any tab. Browsers keep their
 * own locks from pages served over plain HTTP, as on a factory's network.
 */
export const withLock = (name, task) =>
  window.isSecureContext ? navigator.locks.request(name, task) : withOpenTransaction(name, task);

/** A way to tell the other tabs that opened the same name. */
export const openChannel = (name, onMessage) => {
  const channel = new BroadcastChannel(name);
  channel.onmessage = ({ data }) => onMessage(data);
  return { post: (message) => channel.postMessage(message), close: () => channel.close() };
};
