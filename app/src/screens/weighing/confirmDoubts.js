import confirm from '../../components/confirm';
import { buzzWarning } from '../../services/buzz';

/** Puts the doubts of domain/weighingHabits.js to the weigher. Resolves with whether to save. */
export default (doubts, { name, grossKg }, t) => {
  if (doubts.length === 0) return true;
  buzzWarning();
  const sentenceOf = ({ doubt, kg, at, count }) =>
    t(`weighing.doubts.${doubt}`, { count, kg: kg && t.kg(kg), time: at && t.time(at) });
  return confirm({
    title: t('weighing.doubt.title', { name, kg: t.kg(grossKg) }),
    message: doubts.map(sentenceOf).join('\n'),
    confirmLabel: t('weighing.doubt.save'),
    cancelLabel: t('weighing.doubt.check'),
  });
};
