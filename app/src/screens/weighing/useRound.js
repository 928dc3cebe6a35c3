import { useFocusEffect } from '@react-navigation/native';
import Problem from '@tea-grower/domain/Problem';
import { stageOf } from '@tea-grower/domain/records/weighings';
import { withBag } from '@tea-grower/domain/typedMeasure';
import {
  deliveriesOf,
  doubtsAbout,
  latestWeighing,
  recentPeriods,
  rememberedMeasure,
} from '@tea-grower/domain/weighingHabits';
import { startTransition, useCallback, useMemo, useRef, useState } from 'react';
import useGrowerIndex from '../../components/scanning/useGrowerIndex';
import useScanner from '../../components/scanning/useScanner';
import { useT } from '../../i18n';
import { useAccount, useChanges, useRecord, useRecords } from '../../redux/hooks';
import { buzz } from '../../services/buzz';
import { latestPosition, watchLocation } from '../../services/location';
import useBags from '../bags/useBags';
import confirmDoubts from './confirmDoubts';
import useEntry, { DRAFT, isBegun } from './useEntry';
import useToday from '../../components/useToday';

/** The round at the scale: who is being weighed, what is typed, and the last weighing saved. */
export default (askedGrowerId) => {
  const t = useT();
  const account = useAccount();
  const changes = useChanges();
  const askedGrower = useGrowerIndex().byId(askedGrowerId);
  const { entry: open, loading, isResumed, begin, edit, cancel, finish } = useEntry(askedGrower);
  const today = useToday();
  const periods = useMemo(() => recentPeriods(today), [today]);
  const history = useRecords('weighings', periods);
  const bags = useBags().byId;
  const [saved, setSaved] = useState(null);
  const isSaving = useRef(false);
  useFocusEffect(useCallback(() => watchLocation(), []));

  // The receipt takes the form's place in the very render that learns the weighing is on disk.
  const id = useMemo(() => open?.grower && changes.newId(), [open?.grower, changes]);
  const justSaved = useRecord('weighings', id);
  const entry = justSaved ? null : open;

  const grower = entry?.grower;
  const { deliveries, remembered } = useMemo(() => {
    if (!grower) return {};
    const own = deliveriesOf(grower, history.records);
    const latest = latestWeighing(history.records, account.id, new Date().toISOString());
    return { deliveries: own, remembered: rememberedMeasure(own, latest) };
  }, [grower, history, account.id]);
  const typed = entry && { ...remembered, ...entry.edits };

  // A key pressed during the write would bring the saved weighing back as a draft.
  const change = (next) => isSaving.current || edit(typed, next);

  const linkBag = (bagId) =>
    isSaving.current ? new Problem('bag_not_grower') : change(withBag(typed, bagId));

  const scanner = useScanner({
    enabled: !loading,
    onBag: entry && linkBag,
    onGrower: (scanned) => {
      if (scanned.id === grower?.id) return undefined;
      return isBegun(entry) ? new Problem('finish_first', { name: scanned.name }) : begin(scanned);
    },
  });

  const weighingOf = (measure) => ({
    ...measure,
    id,
    growerId: grower.id,
    centerId: grower.centerId,
    stage: stageOf(account),
    at: new Date().toISOString(),
    ...latestPosition(),
  });

  const isSure = (measure) => {
    const filled = measure.bagIds.filter((bagId) => bags.get(bagId)?.status === 'filled');
    const doubts = doubtsAbout(weighingOf(measure), deliveries, filled.length);
    return confirmDoubts(doubts, { ...grower, ...measure }, t);
  };

  const save = async (measure) => {
    scanner.clearProblem();
    // The write clears the draft, so a form that was read from it first takes a copy.
    if (isResumed) change(typed);
    isSaving.current = true;
    try {
      const record = await changes.create('weighings', weighingOf(measure), { draft: DRAFT });
      buzz();
      startTransition(() => {
        setSaved(record);
        finish();
      });
    } finally {
      isSaving.current = false;
    }
  };

  return {
    // The remembered tare and deduction are in the history, so no form opens before it is read.
    loading: loading || (Boolean(entry) && history.isReading),
    scanner,
    entry,
    isResumed,
    typed,
    saved: justSaved ?? saved,
    change,
    isSure,
    save,
    cancel: () => {
      cancel();
      scanner.clearProblem();
    },
  };
};
