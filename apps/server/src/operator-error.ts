/** A fault that the operator can mend. The command line prints its message with no stack. */
export class OperatorError extends Error {}
