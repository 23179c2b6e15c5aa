import { acceptInvite, type InvitedHub } from '@goodcheck/contracts/invites';
import { Refusal } from '@goodcheck/contracts/refusals';
import { Button, EmptyState, InlineError } from '../../design-system';
import { useStation } from '../../shell/context';
import { Page } from '../../shell/Page';
import { useAction } from '../../shell/use-action';
import { useMe } from '../../shell/use-endpoint';
import { counted } from '../../shell/words';
import { templateIcon } from '../hubs/template-icons';
import { useEnterHub } from '../hubs/use-enter-hub';

interface Props {
  code: string;
  hub: InvitedHub;
  onDecline: () => void;
}

/** The hub that an invite leads to. A full one can still be tried, once a seat has been freed. */
export function Invitation({ code, hub, onDecline }: Props) {
  const { api } = useStation();
  const { displayName } = useMe();
  const enter = useEnterHub();
  const join = useAction(async () => enter(await api.call(acceptInvite, { params: { code } })));
  const joined = hub.seat === 'joined';
  const full = hub.seat === 'full' ? new Refusal('hub_full').message : undefined;
  const standing = joined
    ? 'You are already one of them.'
    : `The crew will see you as ${displayName}.`;

  return (
    <Page
      title="Join a hub"
      subtitle="You are invited"
      footer={
        <>
          <InlineError message={join.error ?? full} />
          <Button
            label={joined ? 'Open hub' : 'Join'}
            busy={join.busy}
            onPress={() => join.run()}
          />
          <Button look="plain" label="Use another invite" onPress={onDecline} />
        </>
      }
    >
      <EmptyState
        icon={templateIcon(hub.templateId)}
        title={hub.name}
        text={`${counted(hub.memberCount, 'member')}\n${standing}`}
      />
    </Page>
  );
}
