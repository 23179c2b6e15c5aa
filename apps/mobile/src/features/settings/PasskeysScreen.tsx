import {
  addPasskey,
  listPasskeys,
  removePasskey,
  startPasskeyCreation,
  type Passkey,
} from '@goodcheck/contracts/passkeys';
import { ActionButton, Banner, Card, EmptyState, Row, Section } from '../../design-system';
import { usePlatform, useStation } from '../../shell/context';
import { Loaded } from '../../shell/Loaded';
import { Page } from '../../shell/Page';
import { RemoveButton } from '../../shell/RemoveButton';
import { useAction } from '../../shell/use-action';
import { useEndpoint } from '../../shell/use-endpoint';
import { shortDate } from '../../shell/words';

function PasskeyRow({ id, deviceName, createdAt, lastUsedAt }: Passkey) {
  const { api, queries } = useStation();
  async function remove() {
    await api.call(removePasskey, { params: { id } });
    await queries.refresh(listPasskeys);
  }
  return (
    <Row
      icon="key-outline"
      title={deviceName}
      detail={lastUsedAt ? `Last used ${shortDate(lastUsedAt)}` : `Added ${shortDate(createdAt)}`}
      trailing={
        <RemoveButton
          icon="trash-outline"
          verb="Remove"
          what={`the passkey from ${deviceName}`}
          consequence="It will no longer sign you in, on any device. An email code still does."
          remove={remove}
        />
      }
    />
  );
}

function AddPasskey() {
  const { api, queries } = useStation();
  const { passkeys, deviceName } = usePlatform();
  const add = useAction(async () => {
    const credential = await passkeys?.create(await api.call(startPasskeyCreation));
    if (!credential) return;
    await api.call(addPasskey, { body: { credential, deviceName } });
    await queries.refresh(listPasskeys);
  });
  if (!passkeys) return <Banner tone="info" text="This device can’t make passkeys." />;
  return <ActionButton icon="add" label="Add a passkey" action={add} />;
}

export function PasskeysScreen() {
  const passkeys = useEndpoint(listPasskeys);
  return (
    <Page title="Passkeys" footer={<AddPasskey />}>
      <Loaded query={passkeys} what="your passkeys">
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="finger-print-outline"
              title="No passkeys yet"
              text="Add one to sign in with your face, fingerprint or screen lock, with no email to wait for."
            />
          ) : (
            <Section
              title={`Your passkeys · ${items.length}`}
              note="Each is named after the device that made it, and may sync to your others."
            >
              <Card rows>
                {items.map((passkey) => (
                  <PasskeyRow key={passkey.id} {...passkey} />
                ))}
              </Card>
            </Section>
          )
        }
      </Loaded>
    </Page>
  );
}
