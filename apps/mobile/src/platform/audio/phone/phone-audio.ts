import type { Chime } from '@goodcheck/client/push/notifier';
import { createEngine, type EngineOptions } from '@goodcheck/client/voice/engine';
import type { SoundDevices, SoundState, Transceiver } from '@goodcheck/client/voice/ports';
import { createAlarm, SECOND } from '@goodcheck/rules/clock';
import { createStore } from 'zustand/vanilla';
import type { AudioRoutes, RouteState } from '../port';
import type { AudioLibrary } from './library';
import { createMicrophone } from './microphone';
import { followRoutes, isHeadset, NO_ROUTES } from './routing';
import type { AudioSession } from './session';
import { openSpeaker, type Speaker } from './speaker';

const OFF: SoundState = { microphone: 'off', speaker: 'off', headset: false };
const RETRY_MS = SECOND;
/** Longer than any tone, and than the gap between two rings. */
const CHIME_MS = 4 * SECOND;

interface Options extends Omit<EngineOptions, 'onWake'> {
  library: AudioLibrary;
  session: AudioSession;
  chime: Chime;
}

export interface PhoneAudio {
  transceiver: Transceiver;
  sound: SoundDevices;
  audioRoutes: AudioRoutes;
  chime: Chime;
}

/** Wires the voice engine to a phone's devices, and keeps them open through calls and cables. */
export function createPhoneAudio({ library, session, chime, ...options }: Options): PhoneAudio {
  const state = createStore(() => OFF);
  const routing = createStore(() => NO_ROUTES);
  const retry = createAlarm(options.clock);
  const chimeOver = createAlarm(options.clock);
  const wanted = { on: false, lent: false, chiming: false, interrupted: false };
  let speaker: Speaker | undefined;
  let work = Promise.resolve();

  const engine = createEngine({ ...options, onWake: () => speaker?.wake() });
  const microphone = createMicrophone(library, {
    onSound(pcm) {
      if (!wanted.interrupted) engine.capture(pcm);
    },
    onState(next) {
      state.setState({ microphone: next });
      if (next === 'missing') retryLater();
    },
  });
  state.subscribe((next) => engine.setSpeaker(next.speaker === 'running'));

  async function closeSpeaker() {
    const open = speaker;
    speaker = undefined;
    await open?.close();
  }

  async function closeDevices(next: Partial<SoundState>) {
    state.setState(next);
    await Promise.all([microphone.close(), closeSpeaker()]);
  }

  async function route(next: RouteState) {
    routing.setState(next);
    // The radio mutes itself on hearing that the headset is gone, before the sound moves.
    state.setState({ headset: isHeadset(next.current) });
    if (next.current) await session.choose(next.current);
  }

  async function followDevices() {
    const before = routing.getState();
    if (!before.current || wanted.interrupted) return;
    const next = followRoutes(before, await session.routes());
    if (next.current?.id === before.current.id) {
      routing.setState(next);
      return;
    }
    speaker?.flush();
    await route(next);
  }

  /** Brings the devices to what is wanted now, from wherever they are. */
  async function settle() {
    const { on, lent, chiming, interrupted } = wanted;
    if (!on && !lent && !chiming) {
      // With the session given up, the end of an interruption will not be reported.
      wanted.interrupted = false;
      await closeDevices(OFF);
      routing.setState(NO_ROUTES);
      await session.leave();
      return;
    }
    if (interrupted || !(await session.take())) {
      await closeDevices({ speaker: 'interrupted' });
      if (!interrupted) retryLater();
      return;
    }
    await route(followRoutes(routing.getState(), await session.routes()));
    if (!on || (lent && !session.playsDuringCalls)) {
      await closeDevices({ speaker: on ? 'interrupted' : 'off' });
      return;
    }
    speaker ??= await openSpeaker(library, engine.render);
    state.setState({ speaker: 'running' });
    await (lent ? microphone.close() : microphone.open());
  }

  /** Devices open and close slowly, so one change waits for the last. */
  function inTurn(step: () => Promise<void>) {
    work = work.then(step).catch(() => {
      state.setState({ speaker: wanted.on ? 'interrupted' : 'off' });
      retryLater();
    });
    return work;
  }

  function want(change: Partial<typeof wanted>) {
    retry.clear();
    Object.assign(wanted, change);
    return inTurn(settle);
  }

  function retryLater() {
    retry.set(RETRY_MS, () => void want({}));
  }

  session.onRoutes(() => void inTurn(followDevices));
  session.onInterruption((interrupted) => {
    // Both streams are dead after an interruption, however soon its end is reported.
    if (interrupted) void inTurn(() => closeDevices({ speaker: 'interrupted' }));
    void want({ interrupted });
  });

  return {
    transceiver: engine.transceiver,
    sound: {
      state,
      // Not every interruption reports its end, so opening always tries.
      open: () => want({ on: true, interrupted: false }),
      close: () => void want({ on: false }),
      lend: (lent) => want({ lent }),
    },
    chime(tone) {
      if (wanted.on || wanted.lent) {
        chime(tone);
        return;
      }
      // Without the session, Android would play it at the earpiece and iOS would stop the user's music.
      chimeOver.set(CHIME_MS, () => void want({ chiming: false }));
      void want({ chiming: true }).then(() => chime(tone));
    },
    audioRoutes: {
      state: routing,
      choose: (current) => void route({ ...routing.getState(), current }),
    },
  };
}
