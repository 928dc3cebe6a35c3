/** The row edits of one commit: for each folder, a Map from id to row, or to null to remove it. */
export default class Edits extends Map {
  put(folder, id, row) {
    if (!this.has(folder)) this.set(folder, new Map());
    this.get(folder).set(id, row);
    return this;
  }

  remove(folder, id) {
    return this.put(folder, id, null);
  }
}
