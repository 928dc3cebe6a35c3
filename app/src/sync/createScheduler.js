// Long enough for the receipt to be drawn first.
const AFTER_SAVE_MS = 300;
const POLL_MS = 30_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/**
 * Decides when an engine syncs: at the start, after a save, on a hint, and on a timer that backs off
 * while it fails. A hint is only a reason to try, and its absence never a reason not to.
 */
export default (engine) => {
  let timer;
  let failures = 0;
  let isStarted = false;
  let running = Promise.resolve();
  let next;

  // The spread keeps a village's phones from all calling at once when its mast comes back.
  const retryDelay = () =>
    Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 - Math.random() / 4);

  const scheduler = {
    /** Syncs as soon as any running sync ends. Calls made meanwhile share the one run. */
    syncNow: ({ retryAll = false } = {}) => {
      next ??= { retryAll };
      next.retryAll ||= retryAll;
      next.done ??= running.then(async () => {
        const options = next;
        next = undefined;
        if (!isStarted) return null;
        clearTimeout(timer);
        const problem = await engine.sync(options);
        failures = problem ? failures + 1 : 0;
        scheduler.syncIn(problem ? retryDelay() : POLL_MS);
        return problem;
      });
      running = next.done;
      return running;
    },

    syncIn: (delayMs) => {
      clearTimeout(timer);
      if (isStarted) timer = setTimeout(scheduler.syncNow, delayMs);
    },

    /** Starts syncing, and returns the function that stops it. */
    start: () => {
      isStarted = true;
      engine.setStopped(false);
      let saveTimer;
      const stopListening = engine.on('queued', () => {
        clearTimeout(saveTimer);
        saveTimer = setTimeout(scheduler.syncNow, AFTER_SAVE_MS);
      });
      scheduler.syncNow();
      return () => {
        isStarted = false;
        engine.setStopped(true);
        stopListening();
        clearTimeout(timer);
        clearTimeout(saveTimer);
      };
    },
  };
  return scheduler;
};
