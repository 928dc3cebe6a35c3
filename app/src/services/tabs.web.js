/** Runs `task` once every earlier task under the same name has ended, in any tab. */
export const withLock = (name, task) => navigator.locks.request(name, task);

/** A way to nudge the other tabs that opened the same name. */
export const openChannel = (name, onNudge) => {
  const channel = new BroadcastChannel(name);
  channel.onmessage = onNudge;
  return { post: () => channel.postMessage(null), close: () => channel.close() };
};
