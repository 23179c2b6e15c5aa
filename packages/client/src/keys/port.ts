import type { Listen } from '../core/signal';

/** A physical button, by one of the paths that it reaches us on. */
export interface Key {
  /** Stable, and saved in profiles: `keyboard:F9`, `android:228`, `broadcast:…`, `bluetooth:…`. */
  code: string;
  name: string;
  /**
   * `dedicated` keys are made for talking. The system may keep a long press of a `media` key for its
   * assistant. Any other is `plain`.
   */
  kind: 'dedicated' | 'media' | 'plain';
}

/** A key that cannot report being held sends down and up together. */
export interface KeySignal extends Key {
  down: boolean;
}

/** The device's keyboards, headset buttons and side keys. */
export interface Keys {
  /** Keys that talk with no setting up. */
  builtIn: string[];
  /** Takes these keys from the system, in place of those taken before. `all` is for the wizard. */
  claim: (codes: string[] | 'all') => void;
  onKey: Listen<KeySignal>;
}

export interface OverlayFace {
  look: 'ready' | 'talking' | 'listening' | 'blocked';
  label: string;
}

/** A talk button that floats over other apps. */
export interface Overlay {
  allowed: () => boolean;
  /** Opens the system's page where the user allows it. */
  requestPermission: () => void;
  /** Null hides it. */
  show: (face: OverlayFace | null) => void;
  /** True for a press. False for a release, and for a touch that the system cancels. */
  onTouch: Listen<boolean>;
}
