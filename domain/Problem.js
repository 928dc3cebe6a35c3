/**
 * A refusal that a person can be told about. It holds a code, not a sentence, so that it can be
 * stored and shown later in any language. `problems/` has the sentences.
 */
export default class Problem extends Error {
  constructor(code, { field, ...params } = {}) {
    super(code);
    this.name = 'Problem';
    this.code = code;
    this.field = field;
    this.params = params;
    /** Every problem found in the same input, this one first, for a form to show at its fields. */
    this.all = [this];
  }

  toJSON() {
    return { code: this.code, field: this.field, params: this.params };
  }
}
