/** A phone's own modal takes the Back gesture. */
export const useBackGesture: (onBack: () => void) => void = () => undefined;
