import { parseJson } from '@goodcheck/contracts/json';
import {
  description,
  pass,
  type Description,
  type Greeting,
  type Pass,
} from '@goodcheck/contracts/passes';
import { createAlarm, type Cancel, type Clock } from '@goodcheck/rules/clock';
import { admits, isSignedBy, type Signer } from '@goodcheck/rules/passes';
import type { Credentials } from './wallet';

/** On a phone, checking a signature blocks the thread that carries speech for about 30 ms. */
const NOTICEABLE_MS = 15;
const REST_PER_WORK = 2;
const MOST_WAITING = 100;

/**
 * A description carries the fingerprint that the link's encryption will be checked against. Signed
 * with the key in a pass, it proves who is at the other end.
 */
export interface Greeter {
  write: (own: Credentials, said: Omit<Description, 'from'>) => Promise<Greeting>;
  /** Rejects unless it is a valid greeting of this type, to this device, from a member. */
  read: (
    own: Credentials,
    type: Description['type'],
    greeting: Greeting,
  ) => Promise<Description & { pass: Pass }>;
  stop: Cancel;
}

export function createGreeter(clock: Clock, signer: Signer, deviceId: string): Greeter {
  const resting = createAlarm(clock);
  let rested: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  let stopped = false;

  function inTurn<T>(work: () => T): Promise<T> {
    if (waiting >= MOST_WAITING) return Promise.reject(new Error('Too many greetings at once'));
    waiting++;
    let tookMs = 0;
    const result = rested.then(() => {
      waiting--;
      const began = clock.now();
      const value = work();
      tookMs = clock.now() - began;
      return value;
    });
    async function rest() {
      if (tookMs >= NOTICEABLE_MS && !stopped)
        await new Promise<void>((resolve) => resting.set(tookMs * REST_PER_WORK, resolve));
    }
    rested = result.then(rest, rest);
    return result;
  }

  return {
    write: async ({ papers }, said) => ({
      pass: papers.pass,
      description: await inTurn(() => signer.sign({ ...said, from: deviceId })),
    }),
    async read({ papers, roster }, type, greeting) {
      const shown = parseJson(pass, greeting.pass.text);
      const said = parseJson(description, greeting.description.text);
      const isValid =
        shown &&
        said?.type === type &&
        said.to === deviceId &&
        said.from !== deviceId &&
        admits(roster, shown, clock.now()) &&
        (await inTurn(() => isSignedBy(papers.serverKey, greeting.pass))) &&
        (await inTurn(() => isSignedBy(shown.deviceKey, greeting.description)));
      if (!isValid) throw new Error('Not a member’s greeting');
      return { ...said, pass: shown };
    },
    stop() {
      stopped = true;
      resting.clear();
    },
  };
}
