import { cutChannels } from '@goodcheck/client/hubs/plan-prompt';
import { createChannel } from '@goodcheck/contracts/channels';
import { Card, InlineError, Row } from '../../design-system';
import { useHub, usePlatform, useStation } from '../../shell/context';
import { useAction } from '../../shell/use-action';

/** After an upgrade, adds the template's channels that Free had no room for. */
export function CutChannelsCard() {
  const hub = useHub();
  const { liveHub } = useStation();
  const { newId } = usePlatform();
  const names = cutChannels(hub);
  const add = useAction(async () => {
    for (const name of names) {
      await liveHub.change(createChannel, {
        params: { id: hub.id },
        body: { clientId: newId(), name },
      });
    }
  });
  if (hub.plan === 'free' || names.length === 0) return null;
  return (
    <Card rows>
      <Row
        icon="sparkles"
        colour="action"
        title="Add the other channels"
        detail={names.join(', ')}
        disabled={add.busy}
        onPress={() => add.run()}
      />
      <InlineError message={add.error} />
    </Card>
  );
}
