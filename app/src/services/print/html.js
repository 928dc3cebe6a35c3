class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

const sourceOf = (value) => {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
};

/** A template tag that escapes every value, except other `html` templates and lists of them. */
export default (parts, ...values) =>
  new Markup(parts.reduce((source, part, index) => source + sourceOf(values[index - 1]) + part));
