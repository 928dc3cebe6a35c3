import compareText from '@tea-grower/domain/compareText';

/** Records by their `date` or `month`, latest first. */
export default (records) => {
  const keyOf = (record) => `${record.date ?? record.month} ${record.id}`;
  return [...records].sort((a, b) => compareText(keyOf(b), keyOf(a)));
};
