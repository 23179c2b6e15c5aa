/** A phone has no address bar, so its screens start afresh by themselves. */
export const resetAddress = (): void => undefined;
