import { DELETED_USER, deleteMe } from '@goodcheck/contracts/accounts';
import { getHub, listHubs, type HubSummary } from '@goodcheck/contracts/hubs';
import { useState } from 'react';
import { ActionButton, Card, InlineError, Row, Section, TextField } from '../../design-system';
import { navigationRef } from '../../navigation/routes';
import { useClient, useStation } from '../../shell/context';
import { Page } from '../../shell/Page';
import { useAction } from '../../shell/use-action';
import { useEndpoint, useMe } from '../../shell/use-endpoint';

const WORD = 'DELETE';

const screensChanged = () =>
  new Promise<void>((resolve) => {
    const stop = navigationRef.addListener('state', () => {
      stop();
      resolve();
    });
  });

function HubsToHandOver({ hubs }: { hubs: HubSummary[] }) {
  const { api, liveHub } = useStation();
  const manage = useAction(async (id: string) => {
    if (liveHub.state.getState().hubId !== id) {
      liveHub.remember(await api.call(getHub, { params: { id } }));
      // A change of hub closes every screen, so Hub Admin opens only after that.
      const closed = screensChanged();
      liveHub.open(id);
      await closed;
    }
    navigationRef.navigate('HubAdmin');
  });
  return (
    <Section
      title="Transfer ownership first"
      note="A hub with other members needs an owner. Hand each one to a member, or delete it, and then come back."
    >
      <Card rows>
        {hubs.map(({ id, name, memberCount }) => (
          <Row
            key={id}
            icon="swap-horizontal"
            colour="warning"
            title={name}
            detail={`${memberCount} members`}
            onPress={() => manage.run(id)}
          />
        ))}
      </Card>
      <InlineError message={manage.error} />
    </Section>
  );
}

function Confirmation() {
  const { signOut, notices } = useClient();
  const { api } = useStation();
  const [typed, setTyped] = useState('');
  const erase = useAction(async () => {
    await api.call(deleteMe);
    await signOut();
    notices.show({ tone: 'good', text: 'Your account has been deleted.' });
  });
  return (
    <>
      <TextField
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <ActionButton
        look="danger"
        label="Delete account"
        disabled={typed.trim().toUpperCase() !== WORD}
        action={erase}
      />
    </>
  );
}

export function DeleteAccountScreen() {
  const { email } = useMe();
  const hubs = useEndpoint(listHubs).data?.items ?? [];
  const withCrew = hubs.filter(({ role, memberCount }) => role === 'owner' && memberCount > 1);
  const blocked = withCrew.length > 0;
  return (
    <Page
      title="Delete account"
      subtitle={email ?? undefined}
      footer={!blocked && <Confirmation />}
    >
      {blocked && <HubsToHandOver hubs={withCrew} />}
      <Section title="This can’t be undone">
        <Card rows tabIndex={0}>
          <Row
            icon="person-remove-outline"
            title="Your profile is erased"
            detail="With your passkeys, reactions and memberships, and any hub where you are alone."
          />
          <Row
            icon="chatbubbles-outline"
            title="Your messages stay"
            detail={`Your crew sees them as from “${DELETED_USER}”. Where someone wrote your name, it stays.`}
          />
          <Row
            icon="card-outline"
            title="Store billing goes on"
            detail="If you subscribe to Pro, cancel it in your app store too."
          />
        </Card>
      </Section>
    </Page>
  );
}
