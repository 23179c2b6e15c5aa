import type { Channel } from '@goodcheck/contracts/channels';
import { CHANNEL_LIMIT_REASON, planLimits } from '@goodcheck/rules/plans';
import { useNavigation } from '@react-navigation/native';
import { Card, Row, Section } from '../../design-system';
import { useHub } from '../../shell/context';
import { counted } from '../../shell/words';
import { ChannelNumber } from '../hubs/ChannelNumber';

function describe({ readOnly, restricted, memberIds }: Channel) {
  const listed = memberIds.length > 0 ? counted(memberIds.length, 'member') : 'admins only';
  const access = restricted ? `Restricted · ${listed}` : 'Everyone';
  return readOnly ? `Read-only · ${access}` : access;
}

export function ChannelList() {
  const navigation = useNavigation();
  const { channels, plan } = useHub();
  const limit = planLimits[plan].channels;
  const over = `Only channels 1 to ${limit} are live on Free. Change a channel’s number to choose which.`;
  const add = () =>
    channels.length < limit
      ? navigation.navigate('ChannelEditor')
      : navigation.navigate('Plan', { reason: CHANNEL_LIMIT_REASON });

  return (
    <Section
      title={`Channels · ${channels.length} of ${limit}`}
      note={channels.length > limit ? over : undefined}
    >
      <Card rows>
        {channels.map((channel) => (
          <Row
            key={channel.id}
            leading={<ChannelNumber order={channel.order} colour={channel.colour} />}
            title={channel.name}
            detail={describe(channel)}
            onPress={() => navigation.navigate('ChannelEditor', { channelId: channel.id })}
          />
        ))}
        {channels.length < planLimits.pro.channels && (
          <Row icon="add" colour="action" title="Add channel" onPress={add} />
        )}
      </Card>
    </Section>
  );
}
