/** An export or a restore was refused for a known cause. `message` is a sentence for the user. */
export class RefusalError extends Error {}
