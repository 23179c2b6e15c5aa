import type { Hub } from '@goodcheck/contracts/hubs';
import { isAdmin } from '@goodcheck/rules/access';
import { useNavigation } from '@react-navigation/native';
import { Card, Row, Section } from '../../design-system';
import { ExitHubRow } from '../hub-admin/ExitHubRow';

export function HubSection({ hub }: { hub: Hub }) {
  const navigation = useNavigation();
  return (
    <Section title={hub.name}>
      <Card rows>
        {isAdmin(hub.role) && (
          <Row
            icon="shield-checkmark-outline"
            title="Hub Admin"
            detail="Members, channels and invites"
            onPress={() => navigation.navigate('HubAdmin')}
          />
        )}
        {hub.role === 'member' && <ExitHubRow />}
      </Card>
    </Section>
  );
}
