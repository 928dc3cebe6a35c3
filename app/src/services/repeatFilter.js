const REPEAT_MS = 2000;

/**
 * Tells a new scan from a repeat within 2 s. With `sliding`, each repeat starts the 2 s again, so
 * a code that stays in front of the camera counts once.
 */
export default ({ sliding = false } = {}) => {
  const seenAt = new Map();
  return {
    isNew: (key) => {
      const now = Date.now();
      for (const [seen, at] of seenAt) if (Math.abs(now - at) >= REPEAT_MS) seenAt.delete(seen);
      const isNew = !seenAt.has(key);
      if (isNew || sliding) seenAt.set(key, now);
      return isNew;
    },
    forget: (key) => seenAt.delete(key),
  };
};
