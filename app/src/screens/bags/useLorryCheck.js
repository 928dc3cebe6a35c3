import { useRef, useState } from 'react';
import { dayOf } from '@tea-grower/domain/calendar';
import { lorryDayOf } from '@tea-grower/domain/lorries';
import { changedFields } from '@tea-grower/domain/sameValue';
import { withBag } from '@tea-grower/domain/typedMeasure';
import {
  latestWeighing,
  recentPeriods,
  rememberedMeasure,
} from '@tea-grower/domain/weighingHabits';
import confirm from '../../components/confirm';
import useScanner from '../../components/scanning/useScanner';
import { useT } from '../../i18n';
import { useChanges, useDraft, useRecords } from '../../redux/hooks';
import { buzz } from '../../services/buzz';
import useToday from '../../components/useToday';
import useBags from './useBags';

/**
 * The check being typed for one collector's lorry. It is kept on disk until saved or cancelled.
 * `onSaved` gets the lorry's day, if that is not today.
 */
export default (collector, onSaved) => {
  const t = useT();
  const changes = useChanges();
  const today = useToday();
  const bags = useBags().byId;
  const draftName = `lorryCheck/${collector.id}`;
  const { draft, keep, clear } = useDraft(draftName);
  const [own, setOwn] = useState(null);
  const isSaving = useRef(false);
  // A second tap while the screen is leaving saves the same check, not another.
  const [checkId] = useState(changes.newId);
  const { records: weighings } = useRecords('weighings', recentPeriods(today));

  // The collector's own tare, so that both scales take the same off for the same bags.
  const latest = latestWeighing(weighings, collector.id, new Date().toISOString());
  const blank = { ...rememberedMeasure([], latest), deductionPct: '0', grade: 'A' };
  const edits = own ?? (draft?.day === today ? draft.edits : {});
  const typed = { ...blank, ...edits };

  const change = (next) => {
    if (isSaving.current) return;
    const nextEdits = { ...edits, ...changedFields(typed, next) };
    setOwn(nextEdits);
    keep({ day: today, edits: nextEdits });
  };
  const { problem } = useScanner({ onBag: (bagId) => change(withBag(typed, bagId)) });

  const isSure = ({ bagIds, grossKg }) => {
    const { length: number } = bagIds
      .map((id) => bags.get(id))
      .filter((bag) => bag?.status === 'received' && dayOf(bag.statusAt) === today);
    return (
      number === 0 ||
      confirm({
        title: t('weighing.doubt.title', { name: collector.name, kg: t.kg(grossKg) }),
        message: t('bags.check.again', { number }),
        confirmLabel: t('weighing.doubt.save'),
        cancelLabel: t('weighing.doubt.check'),
      })
    );
  };

  const save = async (measure) => {
    const check = { ...measure, check: true, stage: 'factory_gate', collectorId: collector.id };
    isSaving.current = true;
    try {
      const saved = await changes.create(
        'weighings',
        { ...check, id: checkId },
        { draft: draftName },
      );
      buzz();
      const day = lorryDayOf(saved, weighings);
      onSaved(day === today ? undefined : day);
    } finally {
      isSaving.current = false;
    }
  };

  const isBegun = Boolean(edits.grossKg || edits.bagIds?.length);
  return { typed, isBegun, problem, change, isSure, save, clear };
};
