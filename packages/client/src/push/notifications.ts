import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LiveHub } from '../hubs/live-hub';
import type { Radio } from '../radio/radio';
import type { Base } from '../station/base';
import type { Tally } from '../tally/tally';
import type { Tone } from '../voice/ports';
import type { SystemNotification } from './notifier';

const vibrations = {
  ring: [500, 200, 500],
  ringback: null,
  message: [80, 80, 80],
  alert: [700, 200, 700, 200, 700],
} satisfies Partial<Record<Tone, number[] | null>>;

/** Where a tap leads, in that hub if one is named. */
export type Destination = { hubId?: string } & ({ tab: 'Calls' | 'Alerts' } | { threadId: string });

interface Notification extends SystemNotification {
  opens?: Destination;
}

/** How a feature gets the attention of a user who may be in another app. */
export interface Notifications {
  /** Shows now if the app is out of sight. Else a call or an alert waits until it is. */
  raise: (notification: Notification) => void;
  withdraw: (id: string) => void;
  /** Vibrates and sounds once, with the radio on or off. While a camera records, it may only vibrate. */
  sound: (tone: keyof typeof vibrations) => void;
  /** Set by a tap on a notification, and cleared by the screen that goes there. */
  tapped: StoreApi<{ destination?: Destination }>;
}

export function createNotifications(
  base: Base,
  liveHub: LiveHub,
  tally: Tally,
  radio: Radio,
): Notifications {
  const { notifier, chime, sound, transceiver, vibrate, isInFront, onForeground } = base.ports;
  const tapped = createStore<{ destination?: Destination }>(() => ({}));
  const waiting = new Map<string, Notification>();
  const shown = new Map<string, Destination | undefined>();

  function show({ opens, ...notification }: Notification) {
    waiting.delete(notification.id);
    shown.set(notification.id, opens);
    notifier.show(notification);
  }

  function withdraw(id: string) {
    waiting.delete(id);
    if (shown.delete(id)) notifier.withdraw(id);
  }

  function isHushed(tone: Tone) {
    if (tone === 'alert' || tone === 'ringback') return false;
    if (tone === 'message' && !base.preferences.getState().sounds) return true;
    return tally.state.getState().recording || radio.state.getState().obstacle === 'headsetLost';
  }

  base.onStop(
    () => [...shown.keys()].forEach(withdraw),
    onForeground((inFront) => {
      if (!inFront) waiting.forEach(show);
    }),
    liveHub.onLoss((isLost) => {
      for (const [id, opens] of shown) if (opens && isLost(opens)) withdraw(id);
    }),
    notifier.onPress(({ id }) => tapped.setState({ destination: shown.get(id) })),
  );

  return {
    tapped,
    withdraw,
    raise(notification) {
      if (!isInFront()) show(notification);
      else if (notification.kind !== 'message') waiting.set(notification.id, notification);
    },
    sound(tone) {
      const pattern = vibrations[tone];
      if (pattern) vibrate(pattern);
      if (isHushed(tone)) return;
      if (sound.state.getState().speaker === 'running') transceiver.command({ type: 'tone', tone });
      else chime(tone);
    },
  };
}
