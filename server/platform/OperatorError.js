/** A failure whose message is a whole sentence for the person at the command line. */
export default class OperatorError extends Error {}
