import type { Listen } from '../core/signal';
import type { Tone } from '../voice/ports';

export interface SystemNotification {
  /** One with the same id is replaced. */
  id: string;
  /** On Android a call takes the whole screen, with buttons to accept and decline. */
  kind: 'call' | 'alert' | 'message';
  title: string;
  body: string;
}

export interface NotificationPress {
  id: string;
  action: 'open' | 'accept' | 'decline';
}

/** The system's notifications. They are silent, since the app knows when a set must stay quiet. */
export interface Notifier {
  show: (notification: SystemNotification) => void;
  withdraw: (id: string) => void;
  onPress: Listen<NotificationPress>;
}

/** Plays a tone while the radio's speaker is closed. */
export type Chime = (tone: Tone) => void;
