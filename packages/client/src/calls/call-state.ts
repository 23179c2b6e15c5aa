import type { Call, CallFault, CallKind, IceServer } from '@goodcheck/contracts/calls';
import type { Member } from '@goodcheck/contracts/members';
import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';

export type Peer = Pick<Member, 'userId' | 'displayName' | 'avatarKey'>;

export type Phase =
  | 'incoming'
  /** The microphone and the camera are being opened. */
  | 'preparing'
  /** The user is asked whether to go on by voice. */
  | 'noCamera'
  /** The invite or the answer has been sent. */
  | 'waiting'
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  | 'over';

export type Outcome = CallFault | 'ended' | 'missed' | 'declined' | 'busy' | 'refused';

/** The call on this device's screen. */
export interface CurrentCall {
  phase: Phase;
  peer: Peer;
  kind: CallKind;
  /** This user is the caller. */
  outgoing: boolean;
  /** Of the invite, if the call began with one from this device. */
  clientId?: string;
  /** These two come from the server. */
  id?: string;
  hubName?: string | null;
  connectedAt?: number;
  /** The server has lost the other side's socket, and ends the call unless it comes back. */
  peerAway?: boolean;
  outcome?: Outcome;
  /** The server's own words, when the outcome is `refused`. */
  refusal?: string;
}

export interface CallState {
  userId: string;
  connectionId?: string;
  call: CurrentCall | null;
  /** Calls that this device is done with, so that late news cannot bring one back. */
  done: string[];
  /** A hang-up that the server has yet to confirm. */
  farewell?: ClientEvent<'call.end' | 'call.answer'>;
}

export type CallEvent =
  | { type: 'dial'; clientId: string; peer: Peer; kind: CallKind }
  | { type: 'accept' | 'hangUp' | 'timeout' }
  | { type: 'devicesOpen' | 'cameraDenied' | 'goOnByVoice' | 'microphoneDenied' }
  | { type: 'path'; state: RTCPeerConnectionState; now: number }
  | ServerEvent<'ready' | 'call.state' | 'error'>;

export type CallEffect =
  | { type: 'send'; event: ClientEvent }
  | {
      type: 'negotiate';
      callId: string;
      offering: boolean;
      kind: CallKind;
      iceServers: IceServer[];
    };

/** Whether the call has the microphone, and so the radio must not. */
export const isEngaged = (call: CurrentCall | null): boolean =>
  call !== null && call.phase !== 'incoming' && call.phase !== 'over';

export const isSteady = ({ phase, peerAway }: CurrentCall): boolean =>
  phase === 'connected' && !peerAway;

export const peerOf = (call: Call, userId: string): Peer =>
  call.callerId === userId
    ? { userId: call.calleeId, displayName: call.calleeName, avatarKey: call.calleeAvatarKey }
    : { userId: call.callerId, displayName: call.callerName, avatarKey: call.callerAvatarKey };

/** A call that was turned away as busy was missed too. */
export const isMissedBy = (call: Call, userId: string): boolean =>
  call.calleeId === userId && (call.state === 'missed' || call.reason === 'busy');
