import { listSessions, removeSession, type SignedInDevice } from '@goodcheck/contracts/accounts';
import { Card, Row, Section } from '../../design-system';
import { useStation } from '../../shell/context';
import { Loaded } from '../../shell/Loaded';
import { Page } from '../../shell/Page';
import { RemoveButton } from '../../shell/RemoveButton';
import { useEndpoint } from '../../shell/use-endpoint';
import { shortDate } from '../../shell/words';

function DeviceRow({ id, deviceName, createdAt, current }: SignedInDevice) {
  const { api, queries } = useStation();
  async function signOut() {
    await api.call(removeSession, { params: { id } });
    await queries.refresh(listSessions);
  }
  return (
    <Row
      icon={deviceName.startsWith('Browser') ? 'globe-outline' : 'phone-portrait-outline'}
      title={deviceName}
      detail={current ? 'This device' : `Signed in ${shortDate(createdAt)}`}
      trailing={
        !current && (
          <RemoveButton
            icon="log-out-outline"
            verb="Sign out"
            what={deviceName}
            consequence="The server shuts it out at once. It erases your hubs and messages the next time it connects."
            remove={signOut}
          />
        )
      }
    />
  );
}

export function SignedInDevicesScreen() {
  const devices = useEndpoint(listSessions);
  return (
    <Page title="Signed-in devices">
      <Loaded query={devices} what="your devices">
        {({ items }) => (
          <Section
            title={`Devices · ${items.length}`}
            note={
              items.length > 1
                ? 'Sign out any that you have lost, lent or don’t recognise.'
                : 'You are not signed in anywhere else.'
            }
          >
            <Card rows>
              {items.map((device) => (
                <DeviceRow key={device.id} {...device} />
              ))}
            </Card>
          </Section>
        )}
      </Loaded>
    </Page>
  );
}
