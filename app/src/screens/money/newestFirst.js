/** Records by their `date` or `month`, latest first. */
export default (records) => {
  const keyOf = (record) => `${record.date ?? record.month} ${record.id}`;
  return [...records].sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1));
};
