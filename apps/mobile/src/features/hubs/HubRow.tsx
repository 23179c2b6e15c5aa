import { getHub, type HubSummary } from '@goodcheck/contracts/hubs';
import { use } from 'react';
import { View } from 'react-native';
import {
  CountBadge,
  Icon,
  IconDisc,
  InlineError,
  Row,
  TapOver,
  useTheme,
} from '../../design-system';
import { HubContext, useStation } from '../../shell/context';
import { useAction } from '../../shell/use-action';
import { counted } from '../../shell/words';
import { templateIcon } from './template-icons';
import { useEnterHub } from './use-enter-hub';
import { planNames, roleNames } from './words';

export function HubRow({ hub }: { hub: HubSummary }) {
  const { queries } = useStation();
  const { crowded } = useTheme();
  const enter = useEnterHub();
  const live = use(HubContext)?.id === hub.id;
  const hubQuery = queries.of(getHub, { params: { id: hub.id } });
  // A hub that was read before opens without the server.
  const open = useAction(async () =>
    enter(await queries.client.query({ ...hubQuery, staleTime: 'static' })),
  );
  const facts = [roleNames[hub.role], counted(hub.memberCount, 'member'), planNames[hub.plan]].join(
    ' · ',
  );
  return (
    <View role="listitem">
      <Row
        title={hub.name}
        detail={live ? `Live · ${facts}` : facts}
        leading={
          !crowded && (
            <IconDisc icon={templateIcon(hub.templateId)} accent={live ? 'action' : undefined} />
          )
        }
        trailing={
          hub.unread > 0 ? (
            <CountBadge count={hub.unread} />
          ) : (
            <Icon name="chevron-forward" colour="quiet" size={18} />
          )
        }
      />
      <TapOver label={hub.name} onPress={() => open.run()} />
      <InlineError message={open.error} />
    </View>
  );
}
