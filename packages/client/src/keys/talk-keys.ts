import type { Cancel } from '@goodcheck/rules/clock';
import { createStore } from 'zustand/vanilla';
import { createSignal } from '../core/signal';
import { openSavedStore, type Store } from '../core/store';
import type { Radio } from '../radio/radio';
import type { Base } from '../station/base';
import { bindKey, sourceOf, type BoundKey } from './bind-key';
import { buttonCode, watchButton } from './bluetooth-buttons';
import type { KeySignal } from './port';
import { savedProfiles, withoutKey, type HeadsetProfile } from './profiles';
import { startWizard, type Enrolment, type Wizard } from './wizard';

/** Every physical key that can talk: keyboards, headsets, side keys and Bluetooth buttons. */
export interface TalkKeys {
  /** They belong to the device, so they outlive a sign-out and serve a kiosk too. */
  saved: Store<{ profiles: HeadsetProfile[] }>;
  /** Whether each Bluetooth button is connected, by its id. */
  connected: Store<Partial<Record<string, boolean>>>;
  remove: (profile: HeadsetProfile) => void;
  startWizard: () => Wizard;
}

export async function openTalkKeys(base: Base, radio: Radio): Promise<TalkKeys> {
  const { keys, bluetooth, clock, storage } = base.ports;
  const saved = await openSavedStore(storage, 'headsets', savedProfiles);
  const connected = createStore<Partial<Record<string, boolean>>>(() => ({}));
  const signals = createSignal<KeySignal>();
  const watched = new Map<string, Cancel>();
  let bound: BoundKey[] = [];
  let enrolment: Enrolment | null = null;
  let stopped = false;

  function watchOnly(deviceIds: (string | null | undefined)[]) {
    for (const [id, stop] of watched) {
      if (deviceIds.includes(id)) continue;
      watched.delete(id);
      stop();
    }
    for (const id of deviceIds) {
      if (!id || !bluetooth || watched.has(id)) continue;
      const onLink = (up: boolean) => {
        if (up === Boolean(connected.getState()[id])) return;
        connected.setState({ [id]: up });
        // A button that goes away has to let go, whether it was held or toggled on.
        if (!up) radio.release(sourceOf([buttonCode(id)]));
      };
      watched.set(id, watchButton({ bluetooth, clock }, id, { onKey: signals.emit, onLink }));
    }
  }

  function apply() {
    if (stopped) return;
    const { profiles } = saved.getState();
    const draft = enrolment?.draft;
    const learning = enrolment && !draft;
    const inForce = [
      ...keys.builtIn.map((code) => ({ codes: [code], mode: 'hold' as const })),
      ...(draft ? [...withoutKey(profiles, draft.codes), draft] : profiles),
    ];
    for (const key of bound) key.release();
    bound = learning ? [] : inForce.map((profile) => bindKey(radio, profile));
    // With the radio off, a headset's buttons go back to playing music.
    const claimed = radio.state.getState().on ? inForce.flatMap(({ codes }) => codes) : [];
    keys.claim(learning ? 'all' : claimed);
    watchOnly([...profiles, enrolment].map((holder) => holder?.deviceId));
  }

  const others = ({ codes }: HeadsetProfile) => withoutKey(saved.getState().profiles, codes);

  base.onStart(apply);
  base.onStop(
    keys.onKey(signals.emit),
    signals.listen((signal) => {
      for (const key of bound) key.feed(signal, clock.now());
    }),
    saved.subscribe(apply),
    radio.state.subscribe(({ on }, before) => {
      if (on !== before.on) apply();
    }),
    () => {
      stopped = true;
      keys.claim([]);
      watchOnly([]);
    },
  );

  return {
    saved,
    connected,
    remove: (profile) => saved.setState({ profiles: others(profile) }),
    startWizard: () =>
      startWizard(base.ports, radio, {
        onKey: signals.listen,
        enrol(next) {
          enrolment = next;
          apply();
        },
        save: (profile) => saved.setState({ profiles: [...others(profile), profile] }),
      }),
  };
}
