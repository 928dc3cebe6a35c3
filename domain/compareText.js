/** Orders days, instants and ids, whose characters' codes are already in order. Not for names. */
export default (one, other) => (one > other) - (one < other);
