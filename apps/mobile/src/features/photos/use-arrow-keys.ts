/** A phone gives an app no arrow keys. */
export const useArrowKeys: (onArrow: (across: number, down: number) => void) => void = () =>
  undefined;
