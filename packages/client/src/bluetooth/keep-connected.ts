import { createAlarm, type Cancel, type Clock } from '@goodcheck/rules/clock';
import type { Bluetooth, Gatt } from './port';

const RETRY_MS = 1500;

interface Handlers {
  /** Sets up each new connection. If it rejects, the connection is dropped and made again. */
  onOpen: (gatt: Gatt) => Promise<void>;
  /** After each loss or failed attempt, and at the end. */
  onClosed: () => void;
}

/** Stays connected to a device, whenever it is switched on and in reach, until cancelled. */
export function keepConnected(
  { bluetooth, clock }: { bluetooth: Bluetooth; clock: Clock },
  deviceId: string,
  { onOpen, onClosed }: Handlers,
): Cancel {
  const retry = createAlarm(clock);
  let current: { gatt?: Gatt } | undefined;

  function close() {
    retry.clear();
    current?.gatt?.close();
    current = undefined;
    onClosed();
  }

  async function connect() {
    const attempt: typeof current = (current = {});
    const lose = () => {
      if (current !== attempt) return;
      close();
      retry.set(RETRY_MS, () => void connect());
    };
    try {
      attempt.gatt = await bluetooth.connect(deviceId, lose);
      if (current === attempt) await onOpen(attempt.gatt);
      else attempt.gatt.close();
    } catch {
      lose();
    }
  }

  void connect();
  return close;
}
