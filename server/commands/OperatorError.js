/** A mistake that the operator can mend. The command prints its message, with no stack. */
export default class OperatorError extends Error {}
