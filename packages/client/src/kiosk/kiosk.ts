import type { Session } from '@goodcheck/contracts/accounts';
import { Refusal } from '@goodcheck/contracts/refusals';
import { createAlarm } from '@goodcheck/rules/clock';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Store } from '../core/store';
import type { ClientPorts } from '../ports';
import { hashedPin, hashPin, pinMatches, waitAfter } from './pin';
import { openSeatReturns } from './seat-returns';

const LOCK_KEY = 'kiosk';

const savedLock = z.object({
  userId: z.string(),
  token: z.string(),
  pin: hashedPin,
  misses: z.int(),
  /** A wait that has not been sat out. It is a length, so that setting the date cannot skip it. */
  waitMs: z.int(),
});
type Lock = z.infer<typeof savedLock>;

interface KioskState {
  /** The shared-device member that this device is locked to. Null if it is no kiosk. */
  userId: string | null;
  /** The admin's session is giving way to the kiosk's. */
  starting: boolean;
  /** When a PIN may be tried again. Null if it may be now. */
  retryAt: number | null;
}

/** Kiosk mode. It outlasts its session, so that only the PIN ever frees the device. */
export interface Kiosk {
  state: Store<KioskState>;
  /** Locks the device to a shared device's session, in place of the admin's. */
  start: (session: Session, hubId: string, pin: string) => Promise<void>;
  /** Refuses a wrong PIN, and any PIN during a wait. It needs no network. */
  end: (pin: string) => Promise<void>;
  close: () => void;
}

interface Sessions {
  enter: (session: Session, hubId: string) => Promise<void>;
  /** Erases the session from this device without telling the server. */
  forget: () => Promise<void>;
}

export async function openKiosk(ports: ClientPorts, sessions: Sessions): Promise<Kiosk> {
  const { secrets, clock, taskLock } = ports;
  const state = createStore<KioskState>(() => ({ userId: null, starting: false, retryAt: null }));
  const seatReturns = await openSeatReturns(ports);
  const wait = createAlarm(clock);
  const save = (lock: Lock) => secrets.setItem(LOCK_KEY, JSON.stringify(lock));

  /** Read afresh for each try, so that a browser's tabs share one count. */
  async function read() {
    const stored = await secrets.getItem(LOCK_KEY);
    return stored ? savedLock.parse(JSON.parse(stored)) : null;
  }

  function enforce(lock: Lock) {
    const { userId, waitMs } = lock;
    state.setState({ userId, retryAt: waitMs ? clock.now() + waitMs : null });
    if (!waitMs) return;
    wait.set(waitMs, () => {
      void save({ ...lock, waitMs: 0 });
      state.setState({ retryAt: null });
    });
  }

  function holdDevice() {
    if (state.getState().userId) taskLock?.engage();
  }

  async function requirePin(pin: string, lock: Lock) {
    if (lock.waitMs) {
      if (!state.getState().retryAt) enforce(lock);
      throw new Refusal('rate_limited');
    }
    // Counted as a miss before it is checked, so that killing the app buys no free guess.
    const missed = { ...lock, misses: lock.misses + 1, waitMs: waitAfter(lock.misses + 1) };
    await save(missed);
    if (await pinMatches(pin, lock.pin)) return;
    enforce(missed);
    throw new Refusal('forbidden', 'That PIN is wrong.', 'pin');
  }

  const resumed = await read();
  if (resumed) enforce(resumed);
  holdDevice();
  const stopHolding = ports.onForeground((inFront) => {
    if (inFront) holdDevice();
  });

  return {
    state,
    async start(session, hubId, pin) {
      const hashed = await hashPin(pin, ports.randomBytes(16));
      const userId = session.user.id;
      await save({ userId, token: session.token, pin: hashed, misses: 0, waitMs: 0 });
      state.setState({ userId, starting: true });
      await sessions.enter(session, hubId);
      state.setState({ starting: false });
      holdDevice();
    },
    async end(pin) {
      const lock = await read();
      if (lock) await requirePin(pin, lock);
      taskLock?.release();
      await sessions.forget();
      if (lock) seatReturns.add(lock.token);
      await secrets.removeItem(LOCK_KEY);
      state.setState({ userId: null });
    },
    close() {
      wait.clear();
      stopHolding();
      seatReturns.close();
    },
  };
}
