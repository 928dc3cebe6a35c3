import { receiptNumber } from '@tea-grower/domain/receipt';
import { weightSteps } from '@tea-grower/domain/weight';

const linesOf = (pairs) =>
  pairs.filter(([, value]) => value).map(([label, value]) => ({ label, value }));

/** A receipt's words in one language, the same on the screen, in a message and on paper. */
export default (weighing, monthKg, t) => {
  const { tareKg, deductionKg, netKg } = weightSteps(weighing);
  const { readingsKg, lat, lng, voided, review, replacesId, replacedById } = weighing;
  // Rounding up can leave the net a little above the leaf.
  const taken = (kg) => `${kg < 0 ? '+' : '−'}\u00A0${t.kg(Math.abs(kg))}`;
  return {
    title: t('weighing.receipt.title'),
    name: weighing.check ? t('weighing.receipt.check') : (weighing.growerName ?? ''),
    steps: linesOf([
      [t('weighing.receipt.readings'), readingsKg.map((kg) => t.number(kg)).join(' + ')],
      [t('weighing.receipt.gross'), t.kg(weighing.grossKg)],
      [
        t('weighing.receipt.tare', { bags: weighing.bagCount, each: t.kg(weighing.tarePerBagKg) }),
        taken(tareKg),
      ],
      [t('weighing.receipt.deduction', { percent: weighing.deductionPct }), taken(deductionKg)],
    ]),
    net: { label: t('weighing.receipt.net'), value: t.kg(netKg) },
    facts: linesOf([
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
    ]),
    remarks: [
      voided && t('weighing.receipt.voidReason', { reason: weighing.voidReason }),
      replacedById && t('weighing.receipt.replacedBy', { number: receiptNumber(replacedById) }),
      replacesId && t('weighing.receipt.replaces', { number: receiptNumber(replacesId) }),
      review && t('weighing.review.pending'),
      weighing.sync && t(`shared.sync.${weighing.sync.state}`),
    ].filter(Boolean),
  };
};
