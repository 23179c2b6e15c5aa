import { listHubs } from '@goodcheck/contracts/hubs';
import { HUB_LIMIT_REASON, planLimits } from '@goodcheck/rules/plans';
import { Button, Card, EmptyState, IconButton } from '../../design-system';
import type { RouteProps } from '../../navigation/routes';
import { Loaded } from '../../shell/Loaded';
import { Page } from '../../shell/Page';
import { useEndpoint, useMe } from '../../shell/use-endpoint';
import { HubRow } from './HubRow';

export function HubListScreen({ navigation }: RouteProps<'HubList'>) {
  const me = useMe();
  const hubs = useEndpoint(listHubs);
  const owned = hubs.data?.items.filter(({ role }) => role === 'owner') ?? [];
  const atLimit = owned.some(({ plan }) => owned.length >= planLimits[plan].ownedHubs);

  const footer = (
    <>
      <Button
        icon="add"
        label="Create a hub"
        onPress={() =>
          atLimit
            ? navigation.navigate('Plan', { reason: HUB_LIMIT_REASON })
            : navigation.navigate('CreateHub')
        }
      />
      <Button
        look="plain"
        icon="qr-code-outline"
        label="Join with code/QR"
        onPress={() => navigation.navigate('Join')}
      />
    </>
  );

  return (
    <Page
      title="Your hubs"
      subtitle={`Signed in as ${me.displayName}`}
      actions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={footer}
    >
      <Loaded query={hubs} what="your hubs">
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="radio-outline"
              title="Get your crew on the air"
              text="A hub holds the channels and people of one production, event or site. Start your own, or use an invite."
            />
          ) : (
            <Card rows role="list">
              {items.map((hub) => (
                <HubRow key={hub.id} hub={hub} />
              ))}
            </Card>
          )
        }
      </Loaded>
    </Page>
  );
}
