import type { CallKind } from '@goodcheck/contracts/calls';
import { every, type Cancel } from '@goodcheck/rules/clock';
import type { Notifications } from '../push/notifications';
import type { Base } from '../station/base';
import type { CurrentCall } from './call-state';
import type { Calls } from './calls';

const RING_EVERY_MS = 3000;
const NOTIFICATION_ID = 'call';

export const callNames: Record<CallKind, string> = { voice: 'Whisper', video: 'Live-Sight' };

/** Makes a call heard, felt and seen, wherever the user is. */
export function ringForCalls(base: Base, calls: Calls, notifications: Notifications): void {
  const { clock, notifier, showWhenLocked } = base.ports;
  let stopTone: Cancel | undefined;

  function repeat(tone: 'ring' | 'ringback') {
    notifications.sound(tone);
    stopTone = every(clock, RING_EVERY_MS, () => notifications.sound(tone));
  }

  function follow(call: CurrentCall | null) {
    stopTone?.();
    notifications.withdraw(NOTIFICATION_ID);
    // The lock screen comes back while the ended call still covers the app.
    if (!call || call.phase === 'over') showWhenLocked?.(false);
    else if (call.phase === 'waiting' && call.outgoing && call.id) repeat('ringback');
    else if (call.phase === 'incoming') {
      showWhenLocked?.(true);
      repeat('ring');
      notifications.raise({
        id: NOTIFICATION_ID,
        kind: 'call',
        title: call.peer.displayName,
        body: `Incoming ${callNames[call.kind]}`,
      });
    }
  }

  base.onStop(
    () => follow(null),
    calls.state.subscribe(({ call }, { call: before }) => {
      if (call?.phase !== before?.phase || call?.id !== before?.id) follow(call);
    }),
    notifier.onPress(({ action }) => {
      if (calls.state.getState().call?.phase !== 'incoming') return;
      if (action === 'accept') calls.accept();
      if (action === 'decline') calls.hangUp();
    }),
  );
}
