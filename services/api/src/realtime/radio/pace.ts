/** About what one core can send 10 ms packets to. */
const BUSY_ABOVE = 500;
const CALM_BELOW = 350;

/** Whether a server that is sending speech to this many listeners should ask for 20 ms packets. */
export const isBusy = (wasBusy: boolean, listeners: number): boolean =>
  wasBusy ? listeners >= CALM_BELOW : listeners > BUSY_ABOVE;
