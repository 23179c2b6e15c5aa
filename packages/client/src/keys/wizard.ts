import { createStore } from 'zustand/vanilla';
import type { NearbyDevice } from '../bluetooth/port';
import { byType, type Listen } from '../core/signal';
import type { Store } from '../core/store';
import type { ClientPorts } from '../ports';
import type { Radio } from '../radio/radio';
import { sourceOf } from './bind-key';
import { buttonCode } from './bluetooth-buttons';
import type { KeySignal } from './port';
import type { HeadsetProfile } from './profiles';
import {
  firstStep,
  stepWizard,
  type WizardChoice,
  type WizardEvent,
  type WizardState,
} from './wizard-steps';

/** What a running wizard asks of the talk keys. */
export interface Enrolment {
  /** A Bluetooth button to connect to. */
  deviceId?: string;
  /** The key under test. Until there is one, every key is reported and none talks. */
  draft?: Pick<HeadsetProfile, 'codes' | 'mode'>;
}

export interface Wizard {
  state: Store<WizardState>;
  dispatch: (choice: WizardChoice) => void;
  /** Connects to a Bluetooth button, so that its presses are noticed too. */
  listenTo: (device: NearbyDevice) => void;
  /** Keeps the key under test. */
  save: (headsetName: string) => void;
  close: () => void;
}

interface Host {
  onKey: Listen<KeySignal>;
  enrol: (enrolment: Enrolment | null) => void;
  save: (profile: HeadsetProfile) => void;
}

/** Runs the wizard's steps against the real keys, microphone and radio. */
export function startWizard(ports: ClientPorts, radio: Radio, host: Host): Wizard {
  const { clock, transceiver, isInFront } = ports;
  const state = createStore<WizardState>(() => firstStep);
  let deviceId: string | undefined;

  function follow() {
    const current = state.getState();
    const testing = current.step === 'test';
    host.enrol({
      deviceId,
      draft: testing ? { codes: current.button.codes, mode: current.mode } : undefined,
    });
    transceiver.command({ type: 'meter', on: current.step === 'hold' });
  }

  function dispatch(event: WizardEvent) {
    const before = state.getState();
    state.setState(stepWizard(before, event, clock.now()), true);
    if (state.getState().step !== before.step) follow();
  }

  const stops = [
    host.onKey((signal) => dispatch({ type: 'key', signal, screenOff: !isInFront() })),
    byType(transceiver.onReport)('level', ({ source, level }) => {
      if (source === 'microphone') dispatch({ type: 'level', level });
    }),
    radio.state.subscribe(({ transmission, setback }, { transmission: before }) => {
      const current = state.getState();
      if (current.step !== 'test' || !before?.heldBy.includes(sourceOf(current.button.codes)))
        return;
      if (before.phase !== 'asking' && !transmission && !setback) dispatch({ type: 'transmitted' });
    }),
  ];
  follow();

  return {
    state,
    dispatch,
    listenTo({ id }) {
      deviceId = id;
      follow();
    },
    save(headsetName) {
      const current = state.getState();
      if (current.step !== 'test') return;
      const { name, codes } = current.button;
      host.save({
        headsetName,
        keyName: name,
        codes,
        mode: current.mode,
        deviceId: deviceId && codes.includes(buttonCode(deviceId)) ? deviceId : null,
      });
    },
    close() {
      for (const stop of stops) stop();
      transceiver.command({ type: 'meter', on: false });
      host.enrol(null);
    },
  };
}
