import { Button, Card, Row, Section } from '../../design-system';
import type { RouteProps } from '../../navigation/routes';
import { useHub } from '../../shell/context';
import { Page } from '../../shell/Page';
import { planNames } from '../hubs/words';
import { LocationRow } from '../map/LocationRow';
import { ChannelList } from './ChannelList';
import { ExitHubRow } from './ExitHubRow';
import { MemberList } from './MemberList';
import { RenameRow } from './RenameRow';

export function HubAdminScreen({ navigation }: RouteProps<'HubAdmin'>) {
  const hub = useHub();
  return (
    <Page title="Hub Admin" subtitle={hub.name}>
      <Button
        icon="qr-code-outline"
        label="Invite crew"
        onPress={() => navigation.navigate('Invite')}
      />
      <Section title="Hub">
        <Card rows>
          <RenameRow />
          <LocationRow />
          <Row
            icon="sparkles-outline"
            title="Plan"
            value={planNames[hub.plan]}
            onPress={() => navigation.navigate('Plan')}
          />
          <Row
            icon="lock-closed-outline"
            title="Kiosk setup"
            detail="Make this device a shared radio"
            onPress={() => navigation.navigate('KioskSetup')}
          />
        </Card>
      </Section>
      <ChannelList />
      <MemberList />
      <Card rows>
        <ExitHubRow />
      </Card>
    </Page>
  );
}
