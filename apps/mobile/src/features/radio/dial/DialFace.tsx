import type { Channel } from '@goodcheck/contracts/channels';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { Disc, Text, useTheme } from '../../../design-system';
import { DETENT_ANGLE, DETENTS, radii } from './geometry';

/** Strokes from the rim inwards, on a face 100 wide. */
function ticks(count: number, length: number): string {
  return Array.from({ length: count }, (_, at) => {
    const angle = (2 * Math.PI * at) / count;
    const point = (reach: number) => `${reach * Math.sin(angle)} ${-reach * Math.cos(angle)}`;
    return `M${point(49.6)}L${point(49.6 - length)}`;
  }).join('');
}
const fineTicks = ticks(DETENTS * 6, 1.4);
const detentTicks = ticks(DETENTS, 2.6);

interface Turning {
  size: number;
  /** How far the ring has turned, in detents. */
  position: SharedValue<number>;
}

interface PlaceProps extends Turning {
  place: number;
  channel: Channel | undefined;
  active: boolean;
}

/** A number rides round with the ring, and stays upright. */
function Place({ size, position, place, channel, active }: PlaceProps) {
  const reach = size * radii.numbers;
  const riding = useAnimatedStyle(() => {
    const angle = (place - position.get()) * DETENT_ANGLE;
    return {
      transform: [
        { translateX: reach * Math.sin(angle) },
        { translateY: -reach * Math.cos(angle) },
      ],
    };
  });
  const colour = channel && !channel.readOnly ? channel.colour : 'quiet';
  return (
    <Animated.View style={[styles.place, riding]}>
      {channel ? (
        <Disc size={Math.round(size * 0.112)} fill={active ? colour : 'card'}>
          <Text
            variant={size < 300 ? 'strong' : 'heading'}
            colour={active ? 'onAccent' : colour}
            allowFontScaling={false}
            style={channel.readOnly && styles.readOnly}
          >
            {channel.order}
          </Text>
        </Disc>
      ) : (
        <Disc size={6} fill="divider" />
      )}
    </Animated.View>
  );
}

export function DialFace({
  channels,
  active,
  ...turning
}: Turning & { channels: Channel[]; active: number }) {
  const { colours } = useTheme();
  const { size, position } = turning;
  const turned = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-position.get() * DETENT_ANGLE}rad` }],
  }));
  return (
    <>
      <Animated.View style={[styles.ring, turned]}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={50} fill={colours.card} />
          <Circle r={100 * radii.well} fill={colours.page} />
          <Path d={fineTicks} stroke={colours.divider} strokeWidth={0.5} />
          <Path d={detentTicks} stroke={colours.quiet} strokeWidth={0.6} />
        </Svg>
      </Animated.View>
      {Array.from({ length: DETENTS }, (_, place) => (
        <Place
          key={place}
          {...turning}
          place={place}
          channel={channels[place]}
          active={place === active}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ring: { pointerEvents: 'none' },
  place: { position: 'absolute' },
  readOnly: { textDecorationLine: 'line-through' },
});
