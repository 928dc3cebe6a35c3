import { changedFields } from '@tea-grower/domain/sameValue';
import { useMemo, useState } from 'react';
import { useDraft } from '../../redux/hooks';

export const DRAFT = 'weighing';

/** Whether an entry holds work that a stray scan or a closed app must not lose. */
export const isBegun = (entry) => Boolean(entry?.edits.grossKg || entry?.edits.bagIds?.length);

// Only what the form needs, so that it can be finished if the grower leaves this phone's list.
const entryFor = ({ id, name, leafBookNo, centerId, formerIds }) => ({
  grower: { id, name, leafBookNo, centerId, formerIds },
  edits: {},
});

/**
 * The weighing being typed, as { grower, edits, typedAt }: the edits lie over the remembered values.
 * It starts as the draft on disk, or else blank for `askedGrower`, if there is one.
 */
export default (askedGrower) => {
  const { draft, loading, keep } = useDraft(DRAFT);
  const [own, setOwn] = useState();
  const isUntouched = own === undefined;
  const asked = useMemo(() => askedGrower && entryFor(askedGrower), [askedGrower]);
  const entry = isUntouched ? (draft ?? asked) : own;

  const set = (next) => {
    setOwn(next);
    if (isBegun(next) || isBegun(entry)) keep(isBegun(next) ? next : null);
  };

  return {
    entry,
    loading,
    isResumed: isUntouched && Boolean(draft),
    begin: (grower) => set(entryFor(grower)),
    edit: (before, after) =>
      set({
        ...entry,
        edits: { ...entry.edits, ...changedFields(before, after) },
        typedAt: new Date().toISOString(),
      }),
    cancel: () => set(null),
    /** After a save, which has cleared the draft in its own write. */
    finish: () => setOwn(null),
  };
};
