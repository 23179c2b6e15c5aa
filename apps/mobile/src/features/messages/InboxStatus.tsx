import { useStore } from 'zustand';
import { Banner, Loading } from '../../design-system';
import { useStation } from '../../shell/context';

/** Says so whenever the messages on screen may not be all there are. */
export function InboxStatus() {
  const { messages, link } = useStation();
  const { mode } = useStore(link.state);
  const { error } = useStore(messages.inbox.state);
  const listed = useStore(messages.history, (all) => all.listed);
  if (!listed && !error) return <Loading label="Loading messages…" />;
  if (mode === 'local') {
    return (
      <Banner
        tone="info"
        icon="wifi"
        text="Crew in reach get your messages now, and the rest when the internet is back."
      />
    );
  }
  if (mode === 'offline') {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        text="Can’t reach the server. What you send goes as soon as it can."
      />
    );
  }
  if (!error) return null;
  return (
    <Banner
      tone="warning"
      text={error}
      action={{ label: 'Retry', onPress: messages.inbox.catchUp }}
    />
  );
}
