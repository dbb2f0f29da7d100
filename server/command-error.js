/** A failure that the operator can mend, which the command line prints as one line with no stack. */
export class CommandError extends Error {}
