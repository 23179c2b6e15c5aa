/** A page runs for as long as its tab is open, and can ask for no more. */
export const createBackgroundService = (): undefined => undefined;
