import { parseFields } from '@tea-grower/domain/parseFields';
import { receiptNumber } from '@tea-grower/domain/receipt';
import { measureFields } from '@tea-grower/domain/records/weighings';
import { weightSteps } from '@tea-grower/domain/weight';

const wordReplacement = (replacement, t) =>
  t('sync.attention.discardReplacement', {
    number: receiptNumber(replacement.id),
    kg: t.kg(weightSteps(parseFields(measureFields, replacement)).netKg),
  });

/** Asks before discarding an entry, and names the `later` ones and the leaf that would go with it. */
export default ([entry, ...later], canCorrect, t) => {
  const replacements = [entry, ...later].flatMap(({ fields }) => fields.replacement ?? []);
  const otherCount = later.filter(({ fields }) => !fields.replacement).length;
  const sentences = [
    t(`sync.attention.${entry.op === 'create' ? 'discardRecord' : 'discardChange'}`),
    ...replacements.map((replacement) => wordReplacement(replacement, t)),
    otherCount > 0 && t('sync.attention.discardLater', { number: otherCount }),
    later.length > 0 && canCorrect && t('sync.attention.correctInstead'),
  ];
  return {
    title: t('sync.attention.discardTitle'),
    message: sentences.filter(Boolean).join('\n\n'),
    confirmLabel: t('sync.attention.discard'),
  };
};
