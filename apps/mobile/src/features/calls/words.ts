import {
  isMissedBy,
  isSteady,
  type CurrentCall,
  type Outcome,
} from '@goodcheck/client/calls/call-state';
import type { Call } from '@goodcheck/contracts/calls';
import { MINUTE, SECOND } from '@goodcheck/rules/clock';
import { stopwatch } from '../../shell/words';

const roughLength = (ms: number) =>
  ms < MINUTE ? `${Math.ceil(ms / SECOND)} sec` : `${Math.round(ms / MINUTE)} min`;

const outcomes: Record<Outcome, { status: string; advice?: string }> = {
  ended: { status: 'Call ended' },
  missed: { status: 'No answer', advice: 'They will see that you called.' },
  declined: { status: 'Declined' },
  busy: { status: 'Busy', advice: 'They will see that you called.' },
  refused: { status: 'Can’t call' },
  lost: { status: 'Connection lost', advice: 'One of you lost the network. Try again.' },
  no_route: {
    status: 'Couldn’t connect',
    advice:
      'There is no route between your two networks. Join the same Wi-Fi, or ask whoever runs your server for a call relay.',
  },
  no_microphone: {
    status: 'No microphone',
    advice: 'Both of you must allow Goodcheck to use the microphone.',
  },
};

export function wordsFor(call: CurrentCall, now: number): { status: string; advice?: string } {
  if (isSteady(call)) return { status: stopwatch(now - (call.connectedAt ?? now)) };
  switch (call.phase) {
    case 'incoming':
      return { status: call.kind === 'video' ? 'Incoming video call' : 'Incoming voice call' };
    case 'noCamera':
      return {
        status: 'No camera',
        advice: 'The camera is blocked or in use. You can still talk.',
      };
    case 'connected':
    case 'reconnecting':
      return { status: 'Reconnecting…' };
    case 'over':
      return { advice: call.refusal, ...outcomes[call.outcome ?? 'ended'] };
    case 'preparing':
    case 'waiting':
      if (call.outgoing) return { status: call.id ? 'Ringing…' : 'Calling…' };
      return { status: 'Connecting…' };
    case 'connecting':
      return { status: 'Connecting…' };
  }
}

/** How a call in the list turned out. */
export function resultOf(call: Call, userId: string): string {
  const { state, reason, answeredAt, endedAt } = call;
  if (isMissedBy(call, userId)) return 'Missed';
  if (answeredAt && endedAt && reason !== 'no_route')
    return roughLength(Date.parse(endedAt) - Date.parse(answeredAt));
  if (reason === 'cancelled') return 'Cancelled';
  return outcomes[reason ?? (state === 'declined' ? 'declined' : 'missed')].status;
}
