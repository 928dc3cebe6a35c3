import { receiptNumber } from '@tea-grower/domain/receipt';
import { weightSteps } from '@tea-grower/domain/weight';

// A receipt's words in one language, the same on the screen, in a message and on paper.

const linesOf = (pairs) =>
  pairs.filter(([, value]) => value).map(([label, value]) => ({ label, value }));

/** Whose leaf a weighing is. A lorry check names no grower. */
export const nameOf = ({ check, growerName }, t) =>
  check ? t('weighing.receipt.check') : (growerName ?? '');

export const wordWeights = (weighing, t) => {
  const { readingsKg, grossKg, bagCount, tarePerBagKg, deductionPct } = weighing;
  const { tareKg, deductionKg, netKg } = weightSteps(weighing);
  // Rounding up can leave the net a little above the leaf.
  const taken = (kg) => `${kg < 0 ? '+' : '−'}\u00A0${t.kg(Math.abs(kg))}`;
  return {
    name: nameOf(weighing, t),
    steps: linesOf([
      [t('weighing.receipt.readings'), readingsKg.map((kg) => t.number(kg)).join(' + ')],
      [t('weighing.receipt.gross'), t.kg(grossKg)],
      [t('weighing.receipt.tare', { bags: bagCount, each: t.kg(tarePerBagKg) }), taken(tareKg)],
      [t('weighing.receipt.deduction', { percent: deductionPct }), taken(deductionKg)],
    ]),
    net: { label: t('weighing.receipt.net'), value: t.kg(netKg) },
  };
};

export const wordFacts = ({ lat, lng, ...weighing }, monthKg, t) =>
  linesOf([
    [t('weighing.receipt.monthSoFar'), monthKg !== null && t.kg(monthKg)],
    [t('weighing.receipt.number'), receiptNumber(weighing.id)],
    [t('common.date'), t.dateTime(weighing.at)],
    [t('weighing.receipt.book'), weighing.leafBookNo],
    [t('common.grade'), !weighing.check && weighing.grade],
    [t('weighing.receipt.weigher'), weighing.weigherName],
    [t('weighing.receipt.place'), t(`weighing.receipt.stages.${weighing.stage}`)],
    [t('weighing.receipt.center'), weighing.centerName],
    [t('weighing.receipt.factory'), weighing.factoryName],
    [t('weighing.receipt.position'), lat !== null && `${lat.toFixed(5)}, ${lng.toFixed(5)}`],
  ]);

const wordRemarks = ({ voided, voidReason, replacedById, replacesId, review, sync }, t) =>
  [
    voided && t('weighing.receipt.voidReason', { reason: voidReason }),
    replacedById && t('weighing.receipt.replacedBy', { number: receiptNumber(replacedById) }),
    replacesId && t('weighing.receipt.replaces', { number: receiptNumber(replacesId) }),
    review && t('weighing.review.pending'),
    sync && t(`shared.sync.${sync.state}`),
  ].filter(Boolean);

export default (weighing, monthKg, t) => ({
  title: t('weighing.receipt.title'),
  remarks: wordRemarks(weighing, t),
  ...wordWeights(weighing, t),
  facts: wordFacts(weighing, monthKg, t),
});
