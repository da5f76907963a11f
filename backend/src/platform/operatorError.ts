/** Something that the operator can put right. The command prints its message alone. */
export class OperatorError extends Error {}
