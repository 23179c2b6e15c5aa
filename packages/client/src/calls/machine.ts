import { RECOVER_MS, RING_MS, type CallFault } from '@goodcheck/contracts/calls';
import type { ClientEvent, ServerEvent } from '@goodcheck/contracts/realtime';
import { SECOND } from '@goodcheck/rules/clock';
import {
  peerOf,
  type CallEffect,
  type CallEvent,
  type CallState,
  type CurrentCall,
  type Outcome,
} from './call-state';

const REMEMBERED = 20;

type Step = [CallState, ...CallEffect[]];
type News = ServerEvent<'call.state'>;

const send = (event: ClientEvent): CallEffect => ({ type: 'send', event });
const isAnswered = ({ phase }: CurrentCall) =>
  phase === 'connecting' || phase === 'connected' || phase === 'reconnecting';

/** How long a phase lasts before `timeout`. The server ends a ring, so this waits a little longer. */
export function timeLimit(call: CurrentCall): number {
  if (call.phase === 'over') return (call.outcome === 'ended' ? 1 : 8) * SECOND;
  return isAnswered(call) ? RECOVER_MS : RING_MS + 2 * SECOND;
}

const forget = (state: CallState, id: string | undefined): CallState =>
  id ? { ...state, done: [id, ...state.done].slice(0, REMEMBERED) } : state;

function finish(state: CallState, call: CurrentCall, outcome: Outcome): CallState {
  return { ...forget(state, call.id), call: { ...call, phase: 'over', outcome } };
}

function hangUp(state: CallState, call: CurrentCall, reason?: CallFault): Step {
  const over = finish(state, call, reason ?? 'ended');
  if (!call.id) return [over];
  const farewell: CallState['farewell'] =
    call.phase === 'incoming'
      ? { type: 'call.answer', callId: call.id, accept: false }
      : { type: 'call.end', callId: call.id, reason };
  return [{ ...over, farewell }, send(farewell)];
}

/** What the server needs to hear for this call to go on. Any of it can be said twice. */
function requests(call: CurrentCall): ClientEvent[] {
  const { id: callId, clientId, phase, peer, kind } = call;
  if (!callId) {
    return phase === 'waiting' && clientId
      ? [{ type: 'call.invite', clientId, calleeId: peer.userId, kind }]
      : [];
  }
  if (phase === 'waiting' && !call.outgoing)
    return [
      { type: 'call.resume', callId },
      { type: 'call.answer', callId },
    ];
  return [{ type: phase === 'waiting' || isAnswered(call) ? 'call.resume' : 'call.check', callId }];
}

function proceed(state: CallState, before: CurrentCall): Step {
  const call: CurrentCall = { ...before, phase: 'waiting' };
  return [{ ...state, call }, ...requests(call).slice(-1).map(send)];
}

function describe(news: News, userId: string) {
  const { id, hubName } = news;
  return { id, hubName, peer: peerOf(news, userId), outgoing: news.callerId === userId };
}

function outcomeOf({ state, reason }: News, { outgoing }: CurrentCall): Outcome {
  if (state === 'ended') return reason === null || reason === 'cancelled' ? 'ended' : reason;
  if (!outgoing || reason === 'cancelled') return 'ended';
  return reason ?? (state === 'declined' ? 'declined' : 'missed');
}

/** Until the server has named the call that was dialled, it is known by who is in it. */
function isAbout(news: News, call: CurrentCall, held: boolean): boolean {
  if (call.id) return call.id === news.id;
  if (news.callerId === call.peer.userId) return news.state === 'ringing' || held;
  const ours = held || news.endedAt !== null;
  return ours && call.phase === 'waiting' && news.calleeId === call.peer.userId;
}

function hearOfOwn(state: CallState, before: CurrentCall, news: News, held: boolean): Step {
  const call = { ...before, ...describe(news, state.userId) };
  if (news.state === 'ringing') return [{ ...state, call }];
  if (news.state !== 'active') return [finish(state, call, outcomeOf(news, call))];
  // The other side's resume can cross ours, and name our old socket.
  if (!held) return [isAnswered(call) || call.outgoing ? state : finish(state, call, 'ended')];
  // Whatever the server says, only the user answers a call.
  if (call.phase !== 'waiting' && !isAnswered(call)) return hangUp(state, call);
  const { id: callId, kind, iceServers } = news;
  const phase = isAnswered(call) ? call.phase : 'connecting';
  const peerAway = news.connectionIds.length < 2;
  const next = { ...state, call: { ...call, kind, phase, peerAway } };
  if (peerAway) return [next];
  return [next, { type: 'negotiate', callId, offering: call.outgoing, kind, iceServers }];
}

function hear(before: CallState, call: CurrentCall | null, news: News): Step {
  const confirmed = news.endedAt !== null && news.id === before.farewell?.callId;
  const state = confirmed ? { ...before, farewell: undefined } : before;
  if (state.done.includes(news.id)) return [state];
  const held = news.connectionIds.some((id) => id === state.connectionId);
  if (call && isAbout(news, call, held)) return hearOfOwn(state, call, news, held);
  // The user hung up before the server had named the call.
  if (held) return [forget(state, news.id), send({ type: 'call.end', callId: news.id })];
  if (news.state !== 'ringing') return [forget(state, news.id)];
  if (news.callerId === state.userId) return [state];
  return [
    { ...state, call: { phase: 'incoming', kind: news.kind, ...describe(news, state.userId) } },
  ];
}

function followPath(
  state: CallState,
  call: CurrentCall,
  path: RTCPeerConnectionState,
  now: number,
): Step {
  const { phase, connectedAt = now } = call;
  if (path === 'connected' && isAnswered(call))
    return [{ ...state, call: { ...call, phase: 'connected', connectedAt } }];
  if (path === 'failed' && phase === 'connecting') return hangUp(state, call, 'no_route');
  const broken = phase === 'connected' && (path === 'failed' || path === 'disconnected');
  return [broken ? { ...state, call: { ...call, phase: 'reconnecting' } } : state];
}

function timeOut(state: CallState, call: CurrentCall): Step {
  if (call.phase === 'connecting') return hangUp(state, call, 'no_route');
  if (call.phase === 'waiting' || call.phase === 'reconnecting') return hangUp(state, call, 'lost');
  // Nobody is kept waiting by a caller who has yet to allow the microphone.
  return [call.phase === 'connected' || !call.id ? state : finish(state, call, 'ended')];
}

function stepInCall(state: CallState, call: CurrentCall, event: CallEvent): Step {
  const { type } = event;
  const { phase } = call;
  const become = (next: CurrentCall['phase']): Step => [
    { ...state, call: { ...call, phase: next } },
  ];
  if (type === 'hangUp') return hangUp(state, call);
  if (type === 'timeout') return timeOut(state, call);
  if (type === 'path') return followPath(state, call, event.state, event.now);
  if (type === 'error' && !call.id && event.clientId === call.clientId)
    return [finish(state, { ...call, refusal: event.message }, 'refused')];
  if (type === 'accept' && phase === 'incoming') return become('preparing');
  if (type === 'goOnByVoice' && phase === 'noCamera')
    return proceed(state, call.outgoing ? { ...call, kind: 'voice' } : call);
  if (phase !== 'preparing') return [state];
  if (type === 'microphoneDenied') return hangUp(state, call, 'no_microphone');
  if (type === 'cameraDenied') return become('noCamera');
  return type === 'devicesOpen' ? proceed(state, call) : [state];
}

/** The one call state machine, for web and phones. */
export function step(state: CallState, event: CallEvent): Step {
  const call = state.call?.phase === 'over' ? null : state.call;
  if (event.type === 'call.state') return hear(state, call, event);
  if (event.type === 'ready') {
    const unsaid = [...(state.farewell ? [state.farewell] : []), ...(call ? requests(call) : [])];
    const next = { ...state, connectionId: event.connectionId };
    return [next, ...unsaid.map(send), send({ type: 'call.check' })];
  }
  if (call) return stepInCall(state, call, event);
  if (event.type === 'dial') {
    const { type, ...dialled } = event;
    return [{ ...state, call: { ...dialled, phase: 'preparing', outgoing: true } }];
  }
  return [event.type === 'hangUp' || event.type === 'timeout' ? { ...state, call: null } : state];
}
