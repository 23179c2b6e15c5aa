import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../design-system';
import { useStation } from '../../shell/context';
import { channelTitle } from '../../shell/words';
import type { Status } from './status';

/** The channel over what is happening on it, for wherever the whole card does not fit. */
export function StatusLines({ status, small }: { status: Status; small?: boolean }) {
  const channel = useStore(useStation().radio.state, (state) => state.channel);
  return (
    <View style={{ flex: 1 }}>
      <Text
        role={small ? undefined : 'heading'}
        variant={small ? 'smallStrong' : 'heading'}
        numberOfLines={1}
      >
        {channel ? channelTitle(channel) : 'No channel'}
      </Text>
      <View role="status" aria-label="Radio">
        <Text
          variant={small ? 'small' : 'smallStrong'}
          colour={status.accent ?? 'quiet'}
          numberOfLines={1}
        >
          {status.brief ?? status.headline}
        </Text>
      </View>
    </View>
  );
}
