// A phone runs one copy of the app, so its locks are in memory and there is nobody to tell.

const lastInLine = new Map();

/** Runs `task` once every earlier task under the same name has ended. */
export const withLock = (name, task) => {
  const result = (lastInLine.get(name) ?? Promise.resolve()).then(task);
  lastInLine.set(
    name,
    result.catch(() => {}),
  );
  return result;
};

export const openChannel = () => ({ post: () => {}, close: () => {} });
