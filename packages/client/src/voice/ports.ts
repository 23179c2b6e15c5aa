import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';
import type { Listen } from '../core/signal';
import type { Store } from '../core/store';

export type Tone =
  | 'granted'
  | 'refused'
  | 'tenSecondsLeft'
  | 'cutOff'
  | 'linkLost'
  | 'linkBack'
  | 'local'
  | 'latched'
  | 'allCall'
  | 'message'
  | 'ring'
  | 'ringback'
  | 'alert';

export type SocketCommand =
  /** Keeps a socket open to `url`, greeting with `hello`, until `disconnect` or another `connect`. */
  | { type: 'connect'; url: string; hello: ClientEvent<'hello'> }
  | { type: 'disconnect' }
  /** The network may have changed: skip the wait before the next attempt. */
  | { type: 'retry' }
  /** Dropped while the socket is down. */
  | { type: 'send'; event: ClientEvent };

export type SocketReport =
  { type: 'event'; event: ServerEvent } | { type: 'down'; signedOut: boolean };

export type VoiceCommand =
  /** Encodes the microphone and sends it, from now. */
  | { type: 'key'; transmission: number }
  /** Stops sending: after what was already spoken if `drain`, else at once. `unkeyed` follows. */
  | { type: 'unkey'; drain: boolean }
  /** Volume from 0 to 1 by channel id, and for All Call. A channel that is left out is silent. */
  | { type: 'mix'; channels: Record<string, number>; allCall: number }
  | { type: 'tone'; tone: Tone }
  /** Whether to report the microphone's level while not keyed. Nothing is sent. */
  | { type: 'meter'; on: boolean }
  /** How many peers are sent each outgoing frame. For any, the frames are reported too. */
  | { type: 'shareFrames'; peers: number }
  /** A floor change or a frame from another transport. What arrives twice is played once. */
  | { type: 'floor'; state: ServerEvent<'floor.state'> }
  | { type: 'frame'; frame: Uint8Array };

export type VoiceReport =
  /** The transmission's last frame has left, so its floor can be released. */
  | { type: 'unkeyed'; transmission: number }
  /** The player has begun to sound this transmission. */
  | { type: 'heard'; transmission: number }
  /** From 0 to 1, some ten times a second while there is sound, and once more when it ends. */
  | { type: 'level'; source: 'microphone' | 'speaker'; level: number }
  /** How a transmission played, once it is over. */
  | { type: 'played'; transmission: number; underruns: number; concealedMs: number }
  | { type: 'frame'; frame: Uint8Array };

export type TransceiverCommand = SocketCommand | VoiceCommand;
export type TransceiverReport = SocketReport | VoiceReport;

/**
 * The socket and the voice engine together, spoken to only by messages, so that in a browser both
 * can live in a Worker where a busy screen cannot delay a frame.
 */
export interface Transceiver {
  command: (command: TransceiverCommand) => void;
  onReport: Listen<TransceiverReport>;
}

export interface SoundState {
  microphone: 'off' | 'asking' | 'ready' | 'denied' | 'missing';
  /** `suspended`: a browser wants a tap first. `interrupted`: a phone call has the devices. */
  speaker: 'off' | 'running' | 'suspended' | 'interrupted';
  /** Known to be playing into a headset, where the microphone cannot pick it up. */
  headset: boolean;
}

/** The microphone and the speaker that the transceiver is wired to. */
export interface SoundDevices {
  state: Store<SoundState>;
  /** Opens whichever is not open, asking for permission if need be. The outcome is in `state`. */
  open: () => Promise<void>;
  close: () => void;
  /** Frees the microphone for a call, or takes it back. Absent where both can use it at once. */
  lend?: (lent: boolean) => Promise<void>;
}
