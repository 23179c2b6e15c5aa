import type { Channel } from '@goodcheck/contracts/channels';
import { Disc, Text } from '../../design-system';

export function ChannelNumber({
  order,
  colour,
  size,
}: Pick<Channel, 'order' | 'colour'> & { size?: number }) {
  return (
    <Disc fill={colour} size={size}>
      <Text allowFontScaling={false} variant="strong" colour="onAccent">
        {order}
      </Text>
    </Disc>
  );
}
