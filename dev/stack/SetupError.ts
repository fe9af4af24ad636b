/** A problem that the person at the terminal can fix. Its message is all that they need to see. */
export class SetupError extends Error {}
