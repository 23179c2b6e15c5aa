import type { CallKind } from '@goodcheck/contracts/calls';

export interface CallSpeaker {
  play: (stream: MediaStream) => void;
  close: () => void;
}

/** The devices of a call, which WebRTC opens apart from the radio's. */
export interface CallMedia {
  capture: (constraints: MediaStreamConstraints) => Promise<MediaStream>;
  openSpeaker: (kind: CallKind) => CallSpeaker;
}
