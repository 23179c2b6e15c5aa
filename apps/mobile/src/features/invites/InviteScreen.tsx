import { createInvite, listInvites } from '@goodcheck/contracts/invites';
import { planLimits } from '@goodcheck/rules/plans';
import { useEffect, useEffectEvent, useState } from 'react';
import { Banner, Button, EmptyState, IconButton, InlineError, Loading } from '../../design-system';
import type { RouteProps } from '../../navigation/routes';
import { useHub, usePlatform, useStation } from '../../shell/context';
import { Loaded } from '../../shell/Loaded';
import { Page } from '../../shell/Page';
import { useAction } from '../../shell/use-action';
import { useEndpoint } from '../../shell/use-endpoint';
import { seatsTaken } from '../hubs/words';
import { InviteCard } from './InviteCard';
import { InviteTerms } from './InviteTerms';
import { OpenInvites } from './OpenInvites';
import { ShareButtons } from './ShareButtons';

export function InviteScreen({ navigation }: RouteProps<'Invite'>) {
  const hub = useHub();
  const { liveHub } = useStation();
  const { newId } = usePlatform();
  const params = { id: hub.id };
  const invites = useEndpoint(listInvites, { params });
  const [shownId, setShownId] = useState<string>();
  const open = invites.data?.items ?? [];
  const shown = open.find(({ id }) => id === shownId) ?? open[0];
  const create = useAction(async () => {
    const { id } = await liveHub.change(createInvite, { params, body: { clientId: newId() } });
    setShownId(id);
  });

  // Whoever opens this screen wants an invite to show.
  const ensureOne = useEffectEvent(() => {
    if (invites.isSuccess && !shown) create.run();
  });
  useEffect(() => {
    if (invites.isFetchedAfterMount) ensureOne();
  }, [invites.isFetchedAfterMount]);

  function content() {
    if (create.busy || (!shown && !invites.isFetchedAfterMount))
      return <Loading label="Making an invite…" />;
    if (!shown) {
      return (
        <EmptyState
          icon="lock-closed-outline"
          title="No open invite"
          text="Nobody can join until you make one."
        >
          <Button label="Make an invite" onPress={() => create.run()} />
        </EmptyState>
      );
    }
    return (
      <>
        <InviteCard invite={shown} />
        <InviteTerms invite={shown} />
        <OpenInvites invites={open} shown={shown} onShow={setShownId} />
      </>
    );
  }

  return (
    <Page
      title="Invite crew"
      subtitle={`${seatsTaken(hub)} · ${hub.name}`}
      actions={<IconButton icon="add" label="New invite" onPress={() => create.run()} />}
      footer={shown && <ShareButtons invite={shown} />}
    >
      {hub.members.length >= planLimits[hub.plan].members && (
        <Banner
          tone="warning"
          text="Hub full. Nobody can join until a seat is free."
          action={
            hub.plan === 'free'
              ? { label: 'Upgrade', onPress: () => navigation.navigate('Plan') }
              : undefined
          }
        />
      )}
      <InlineError message={create.error} />
      <Loaded query={invites} what="invites">
        {content}
      </Loaded>
    </Page>
  );
}
