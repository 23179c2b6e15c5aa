/** A phone's camera decodes QR codes itself. */
export const prepareDecoder = (): Promise<void> => Promise.resolve();
