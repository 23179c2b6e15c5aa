import type { Message } from '@goodcheck/contracts/messages';
import { findMember } from '@goodcheck/rules/access';
import { useHub, useStation } from '../../shell/context';

/** What to call someone now. A message's own `senderName` serves for those who have left. */
export function useNames() {
  const hub = useHub();
  const { userId } = useStation();
  const nameOf = (id: string, known = 'A former member') =>
    id === userId ? 'You' : (findMember(hub, id)?.displayName ?? known);
  const senderOf = ({ senderId, senderName }: Message) => nameOf(senderId, senderName);
  return {
    nameOf,
    senderOf,
    /** Goes before a message in a list. A direct thread's title names the other person already. */
    leadOf: (message: Message) =>
      message.channelId || message.senderId === userId ? `${senderOf(message)}: ` : '',
  };
}
