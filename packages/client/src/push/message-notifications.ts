import type { Link } from '../link/link';
import type { Messages } from '../messages/messages';
import type { Base } from '../station/base';
import type { Notifications } from './notifications';

/** A catch-up brings many messages at once, and should sound like one. */
const QUIET_MS = 2000;

const idOf = (hubId: string, threadId: string) => `thread ${hubId} ${threadId}`;

/** Direct messages and mentions ask for attention. The rest of a channel does not. */
export function notifyOfMessages(
  base: Base,
  link: Link,
  messages: Messages,
  notifications: Notifications,
): void {
  const { clock, onForeground } = base.ports;
  const raised = new Set<string>();
  let soundedAt = -Infinity;

  base.onStop(
    messages.onArrival(({ message, threadId, onScreen }) => {
      const { hubId, channelId, mentions, senderName, text } = message;
      if (onScreen || (channelId && !mentions.includes(base.userId))) return;
      const id = idOf(hubId, threadId);
      raised.add(id);
      notifications.raise({
        id,
        kind: 'message',
        title: channelId ? `${senderName} mentioned you` : senderName,
        body: text ?? 'Photo',
        opens: { hubId, threadId },
      });
      if (Math.abs(clock.now() - soundedAt) < QUIET_MS) return;
      soundedAt = clock.now();
      notifications.sound('message');
    }),
    link.on('thread.read', ({ hubId, threadId }) => notifications.withdraw(idOf(hubId, threadId))),
    onForeground((inFront) => {
      if (!inFront) return;
      for (const id of raised) notifications.withdraw(id);
      raised.clear();
    }),
  );
}
