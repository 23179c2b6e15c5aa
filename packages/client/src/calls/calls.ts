import { RECOVER_MS, type CallKind } from '@goodcheck/contracts/calls';
import { every, type Cancel } from '@goodcheck/rules/clock';
import { createStore } from 'zustand/vanilla';
import type { Store } from '../core/store';
import type { Link } from '../link/link';
import type { OnPush } from '../push/push-service';
import type { Radio } from '../radio/radio';
import type { Base } from '../station/base';
import {
  isEngaged,
  type CallEffect,
  type CallEvent,
  type CallState,
  type CurrentCall,
  type Peer,
} from './call-state';
import { createCallDevices, NO_MEDIA, type CallDevices, type MediaState } from './devices';
import { step, timeLimit } from './machine';
import { configurationFor, createPath, type Path } from './path';

const RETRY_MS = RECOVER_MS / 4;

export const whyNoCalls = {
  cloud: null,
  local: 'Calls need the internet. In Local mode, use the radio or a message.',
  offline: 'Calls need a connection, and you are offline.',
};

export interface Calls {
  state: Store<Pick<CallState, 'call'>>;
  media: Store<MediaState>;
  dial: (peer: Peer, kind: CallKind) => void;
  accept: () => void;
  goOnByVoice: () => void;
  /** Declines, cancels or ends the call, or puts away one that is over. */
  hangUp: () => void;
  setMuted: (muted: boolean) => void;
  flipCamera: () => void;
}

export function createCalls(base: Base, link: Link, onPush: OnPush, radio: Radio): Calls {
  const { ports, userId } = base;
  const { clock } = ports;
  const state = createStore<CallState>(() => ({ userId, call: null, done: [] }));
  const media = createStore(() => NO_MEDIA);
  let devices: CallDevices | undefined;
  let path: Path | undefined;
  let timers: Cancel[] = [];

  function dispatch(event: CallEvent) {
    const [next, ...effects] = step(state.getState(), event);
    state.setState(next, true);
    effects.forEach(carryOut);
  }

  function carryOut(effect: CallEffect) {
    if (effect.type === 'send') {
      link.send(effect.event);
      return;
    }
    const { callId, kind, iceServers, offering } = effect;
    if (!path) {
      const connection = ports.createPeerConnection(configurationFor(iceServers));
      devices?.attach(connection, kind);
      path = createPath(
        connection,
        (signal) => link.send({ type: 'call.signal', callId, ...signal }),
        (state) => dispatch({ type: 'path', state, now: clock.now() }),
      );
    }
    path.negotiate(iceServers, offering);
  }

  async function engage(kind: CallKind) {
    radio.setInCall(true);
    const opening = (devices = createCallDevices(ports, media));
    const type = await opening.open(kind);
    if (devices === opening) dispatch({ type });
  }

  function release() {
    path?.close();
    devices?.close();
    if (devices) radio.setInCall(false);
    path = devices = undefined;
  }

  function enterPhase(call: CurrentCall | null) {
    for (const cancel of timers) cancel();
    timers = call ? [clock.after(timeLimit(call), () => dispatch({ type: 'timeout' }))] : [];
    if (!isEngaged(call)) release();
    // A ring covers the talk button, which would leave a latched microphone open unseen.
    if (call && radio.state.getState().armed === 'latch') radio.arm('hold');
    if (call?.phase === 'preparing') void engage(call.kind);
    if (call?.phase === 'reconnecting' && call.id) {
      const callId = call.id;
      const resume = () => link.send({ type: 'call.resume', callId });
      timers.push(every(clock, RETRY_MS, resume));
      // A change of network takes the socket too, without a word.
      ports.transceiver.command({ type: 'retry' });
      resume();
    }
  }

  base.onStop(
    () => enterPhase(null),
    state.subscribe(({ call }, { call: before }) => {
      const replaced = before?.id !== undefined && before.id !== call?.id;
      if (replaced || call?.phase !== before?.phase) enterPhase(call);
    }),
    link.on('ready', dispatch),
    link.on('error', dispatch),
    link.on('call.state', dispatch),
    link.on('call.signal', (signal) => {
      if (signal.callId === state.getState().call?.id) path?.take(signal);
    }),
    // A push can be any amount late, so the server is asked whether the call still rings.
    onPush('call.incoming', ({ id }) => link.send({ type: 'call.check', callId: id })),
    ports.onForeground((inFront) => {
      if (inFront && !state.getState().call) link.send({ type: 'call.check' });
    }),
  );

  return {
    state,
    media,
    dial(peer, kind) {
      const text = whyNoCalls[link.state.getState().mode];
      if (text) base.notices.show({ tone: 'warning', text });
      else dispatch({ type: 'dial', clientId: ports.newId(), peer, kind });
    },
    accept: () => dispatch({ type: 'accept' }),
    goOnByVoice: () => dispatch({ type: 'goOnByVoice' }),
    hangUp: () => dispatch({ type: 'hangUp' }),
    setMuted: (muted) => devices?.setMuted(muted),
    flipCamera: () => void devices?.flipCamera(),
  };
}
