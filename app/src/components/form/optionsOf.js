/** A choice field's declared values as `{ value, label }` options. */
export default (type, labelOf = String) =>
  (type.item ?? type).values.map((value) => ({ value, label: labelOf(value) }));
