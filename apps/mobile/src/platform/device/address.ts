/** A phone has no address bar, so its screens start afresh by themselves. */
export const resetAddress = (): void => undefined;

/** A phone's radio runs on when its screens are left. */
export const askBeforeLeaving: (onLeave: () => void) => () => void = () => () => undefined;
