// Apart from the schemas, so that the voice Worker does not load zod for them.

/** The close code for a token that is no longer good. After any other, a client reconnects. */
export const CLOSE_SIGNED_OUT = 4401;
/** No `hello`, or far more messages than a radio sends. */
export const CLOSE_MISUSE = 1008;
/** The server is stopping, or cannot reach what it needs. */
export const CLOSE_TRY_AGAIN = 1013;
