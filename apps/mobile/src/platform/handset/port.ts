/** A hardware key, as Android's `KeyEvent` reports it. */
export interface KeyPress {
  code: number;
  down: boolean;
  /** Above zero while a held key repeats. */
  repeat: number;
}

export interface HandsetEvents {
  /** A key that no view took, while the app is in front. */
  onKey: KeyPress;
  /** A headset or media key, in front or not, while `setMediaKeys` is on. */
  onMediaKey: KeyPress;
  /**
   * A broadcast that `setBroadcasts` named. Each extra is given as text, and an array's items are
   * joined by commas. `key` is the `KeyEvent` that it carries, if any.
   */
  onBroadcast: { action: string; extras: Record<string, string>; key: KeyPress | null };
  /** A touch on the floating button. `cancel`: the system took the touch, or the button went away. */
  onOverlayTouch: { phase: 'down' | 'up' | 'cancel' };
  onTick: object;
  /** Whether the phone is on Wi-Fi, with or without internet. The first report comes on listening. */
  onWifi: { connected: boolean };
  /** One of `AudioManager`'s `AUDIOFOCUS_` values, while `setVoiceMode` is on. */
  onAudioFocus: { change: number };
  /** An output came or went. */
  onAudioOutputs: object;
}

export interface AudioOutput {
  id: number;
  /** One of `AudioDeviceInfo`'s `TYPE_` values. */
  type: number;
  name: string;
}

export interface OverlayLook {
  label: string;
  /** `#RRGGBB`, as is `ink`. */
  fill: string;
  ink: string;
}

/** Our Android module, in `modules/handset`. It reports and obeys; the decisions are made here. */
export interface Handset {
  addListener: <Name extends keyof HandsetEvents>(
    name: Name,
    listener: (event: HandsetEvents[Name]) => void,
  ) => { remove: () => void };

  /** Keys that `onKey` keeps from the system, so that an enrolled volume key changes no volume. */
  setKeptKeys: (codes: number[]) => void;
  setMediaKeys: (on: boolean) => Promise<void>;
  /** Replaces the broadcasts that are listened for. A broadcast's categories must all be listed. */
  setBroadcasts: (actions: string[], categories: string[]) => Promise<void>;

  canDrawOverlay: () => boolean;
  openOverlaySettings: () => void;
  /** Shows or restyles the floating button; null removes it. Without the permission, does nothing. */
  setOverlay: (look: OverlayLook | null) => Promise<void>;

  /** Takes communication mode and audio focus. False during a phone call; `onAudioFocus` follows it. */
  setVoiceMode: (on: boolean) => boolean;
  audioOutputs: () => AudioOutput[];
  /** Null leaves the choice to the system. */
  setAudioOutput: (id: number | null) => void;

  /** One `onTick` after `ms`, in place of any that is pending. It comes with the screen off too. */
  requestTick: (ms: number) => void;

  /** Keeps the processor and the Wi-Fi radio from sleeping. */
  setAwake: (on: boolean) => void;
  /** What to notify after the phone restarts or the app is updated. Takes away one that is showing. */
  setRestartNotice: (text: string | null) => void;
  /** Sends all new sockets over Wi-Fi, even where it has no internet. Says whether that worked. */
  bindToWifi: (on: boolean) => boolean;

  setLockTask: (on: boolean) => Promise<void>;
  /** `pinned` ends with a system gesture. `locked` needs a device owner's allow-list. */
  lockTaskMode: () => 'none' | 'pinned' | 'locked';

  /** Lets the app show over the lock screen and wake it. Only for the length of a call. */
  setShowWhenLocked: (on: boolean) => Promise<void>;

  isBatteryExempt: () => boolean;
  requestBatteryExemption: () => void;
}

/** The one part of `modules/handset` that an iPhone has too. */
export interface Proximity {
  /** While on, the screen is dark and takes no touch whenever something is close to it. */
  setDarkAtEar: (on: boolean) => Promise<void>;
}
