import { LATCH_CAP_MS, TALK_CAP_MS } from '@goodcheck/contracts/floor';
import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';
import type { Cue } from './cues';
import { obstacleText, type Obstacle } from './obstacles';

const WARNING_MS = 10_000;
const SETBACK_SHOWN_MS = 4000;

export interface Transmission {
  id: number;
  channelId: string;
  kind: 'hold' | 'latch' | 'allCall';
  /** `asking` is already sending. `warned` is the last ten seconds. */
  phase: 'asking' | 'granted' | 'warned';
  /** The keys that keep it going. A latch needs none. */
  heldBy: string[];
  startedAt: number;
  /** Counted from the press, so it is never later than the server's own cap. */
  endsAt: number;
  reach: { reached: number; listening: number } | null;
}

interface Setback {
  text: string;
  obstacle?: Obstacle;
  /** The channel that was busy. */
  busyOn?: string;
}

export interface Keying {
  /** Every key that is down, whether or not it is transmitting. */
  down: string[];
  /** What the next press on the active channel will be. */
  armed: Transmission['kind'];
  transmission: Transmission | null;
  /** A released transmission that keeps its floor until the last syllable has left. */
  tail: Transmission | null;
  /** Why the last press was refused or cut off, for a few seconds. */
  setback: (Setback & { until: number }) | null;
}

export type KeyingEvent =
  | { type: 'press'; key: string; id: number; channelId: string; reply: boolean }
  | { type: 'blockedPress'; key: string; obstacle: Obstacle }
  | { type: 'release'; key: string }
  | { type: 'arm'; kind: Transmission['kind'] }
  | { type: 'interrupt'; obstacle: Obstacle }
  | { type: 'unkeyed'; transmission: number }
  | { type: 'deadline' }
  | ServerEvent<'floor.granted' | 'floor.busy' | 'floor.refused' | 'floor.cut' | 'floor.reach'>;

export type KeyingEffect =
  | { type: 'send'; event: ClientEvent<'floor.request' | 'floor.release'> }
  | { type: 'key'; transmission: number }
  | { type: 'unkey'; drain: boolean }
  | { type: 'cue'; cue: Cue };

type Step = [Keying, ...KeyingEffect[]];

export const idle: Keying = {
  down: [],
  armed: 'hold',
  transmission: null,
  tail: null,
  setback: null,
};

const goAhead = { hold: 'granted', latch: 'latched', allCall: 'allCall' } as const;

const cutFor = ({
  reason,
  talkerName,
}: Pick<ServerEvent<'floor.cut'>, 'reason' | 'talkerName'>): Setback => ({
  text: {
    cap: 'Time limit reached',
    silence: 'Your voice was not getting through',
    allCall: `Cut off by All Call: ${talkerName ?? 'an admin'}`,
    access: 'You can no longer talk here',
  }[reason],
});

const blockedBy = (obstacle: Obstacle): Setback => ({ text: obstacleText[obstacle], obstacle });

const giveBack = ({ id, channelId }: Transmission): KeyingEffect => ({
  type: 'send',
  event: { type: 'floor.release', channelId, transmission: id },
});

const dropAtOnce = (sending: Transmission | null): KeyingEffect[] =>
  sending ? [{ type: 'unkey', drain: false }, giveBack(sending)] : [];

function begin(state: Keying, press: Extract<KeyingEvent, { type: 'press' }>, now: number): Step {
  const { id, channelId } = press;
  const kind = press.reply ? 'hold' : state.armed;
  const latch = kind === 'latch';
  const transmission: Transmission = {
    id,
    channelId,
    kind,
    phase: 'asking',
    heldBy: latch ? [] : [press.key],
    startedAt: now,
    endsAt: now + (latch ? LATCH_CAP_MS : TALK_CAP_MS),
    reach: null,
  };
  const request = { channelId, transmission: id, latch, allCall: kind === 'allCall' };
  return [
    { ...state, transmission, tail: null, setback: null },
    ...dropAtOnce(state.tail),
    { type: 'send', event: { type: 'floor.request', ...request } },
    { type: 'key', transmission: id },
  ];
}

/** The user has finished speaking. */
function finish(state: Keying, tail: Transmission): Step {
  const armed = tail.kind === 'allCall' && state.armed === 'allCall' ? 'hold' : state.armed;
  return [
    { ...state, armed, transmission: null, tail },
    { type: 'unkey', drain: true },
  ];
}

const complain = (state: Keying, cue: Cue, setback: Setback, now: number): Step => [
  { ...state, setback: { ...setback, until: now + SETBACK_SHOWN_MS } },
  { type: 'cue', cue },
];

/** Stops against the user's will. Keys that are still down stay dead until pressed afresh. */
function abort(state: Keying, cue: Cue, setback: Setback, now: number): Step {
  const [next, ...told] = complain({ ...state, transmission: null, tail: null }, cue, setback, now);
  return [next, ...dropAtOnce(state.transmission ?? state.tail), ...told];
}

const cutOff = (state: Keying, setback: Setback, now: number, cue: Cue = 'cutOff'): Step =>
  abort({ ...state, armed: 'hold' }, cue, setback, now);

/** What a device does about its own transmissions: an event and the time in, effects out. */
export function stepKeying(state: Keying, event: KeyingEvent, now: number): Step {
  const { transmission, tail } = state;
  const amend = (change: Partial<Transmission>, from = state): Keying => ({
    ...from,
    transmission: transmission && { ...transmission, ...change },
  });

  switch (event.type) {
    case 'press':
    case 'blockedPress': {
      if (state.down.includes(event.key)) return [state];
      const pressed = { ...state, down: [...state.down, event.key] };
      if (transmission?.kind === 'latch') return finish(pressed, transmission);
      if (event.type === 'blockedPress') {
        return complain(pressed, 'refused', blockedBy(event.obstacle), now);
      }
      if (!transmission) return begin(pressed, event, now);
      if (transmission.channelId !== event.channelId) return [pressed];
      return [amend({ heldBy: [...transmission.heldBy, event.key] }, pressed)];
    }
    case 'release': {
      const others = (keys: string[]) => keys.filter((key) => key !== event.key);
      const released = { ...state, down: others(state.down) };
      if (!transmission?.heldBy.includes(event.key)) return [released];
      const heldBy = others(transmission.heldBy);
      return heldBy.length > 0 ? [amend({ heldBy }, released)] : finish(released, transmission);
    }
    case 'arm': {
      const next = { ...state, armed: event.kind };
      const disarmed = transmission?.kind !== 'hold' && transmission?.kind !== event.kind;
      return transmission && disarmed ? finish(next, transmission) : [next];
    }
    case 'interrupt': {
      if (!transmission && !tail) return [{ ...state, armed: 'hold' }];
      const cue = event.obstacle === 'offline' ? 'linkLost' : 'cutOff';
      return cutOff(state, blockedBy(event.obstacle), now, cue);
    }
    case 'unkeyed':
      return tail?.id === event.transmission ? [{ ...state, tail: null }, giveBack(tail)] : [state];
    case 'deadline':
      if (transmission && now >= transmission.endsAt) {
        return cutOff(state, cutFor({ reason: 'cap' }), now);
      }
      if (transmission?.phase === 'granted' && now >= transmission.endsAt - WARNING_MS) {
        return [amend({ phase: 'warned' }), { type: 'cue', cue: 'tenSecondsLeft' }];
      }
      return [state.setback && now >= state.setback.until ? { ...state, setback: null } : state];
    case 'floor.granted':
      if (transmission?.id !== event.transmission || transmission.phase !== 'asking') {
        return [state];
      }
      return [
        amend({ phase: 'granted', endsAt: transmission.startedAt + event.limitMs }),
        { type: 'cue', cue: goAhead[transmission.kind] },
      ];
    case 'floor.busy':
    case 'floor.refused': {
      const setback =
        event.type === 'floor.busy'
          ? { text: `Channel busy: ${event.talkerName}`, busyOn: event.channelId }
          : { text: event.message };
      // A short burst can be over before its refusal arrives, and the talker still has to know.
      const tell = (transmission ?? tail)?.id === event.transmission ? abort : complain;
      return tell(state, 'refused', setback, now);
    }
    case 'floor.cut':
      if ((transmission ?? tail)?.id !== event.transmission) return [state];
      return cutOff(state, cutFor(event), now);
    case 'floor.reach': {
      const reach = { reached: event.reached, listening: event.listening };
      return [transmission?.id === event.transmission ? amend({ reach }) : state];
    }
  }
}

/** When the next `deadline` event is due. Infinity if none is. */
export function nextDeadline({ transmission, setback }: Keying): number {
  const early = transmission?.phase === 'granted' ? WARNING_MS : 0;
  return Math.min((transmission?.endsAt ?? Infinity) - early, setback?.until ?? Infinity);
}
