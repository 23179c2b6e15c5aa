import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, radius, space, Text } from '../../../design-system';
import { useStation } from '../../../shell/context';
import { TalkKey } from './TalkKey';
import { TimeLeft } from './TimeLeft';
import { useTalkFace } from './use-talk-face';

const RING = 4;
const HALO = 7;

/** The button keeps one name, so its changing words lie under it and are not its content. */
export function TalkButton({ size }: { size: number }) {
  const { transmission } = useStore(useStation().radio.state);
  const { icon, label, ink, paint } = useTalkFace();
  return (
    <View style={[styles.face, paint, { width: size, height: size }]}>
      {transmission && <View style={[styles.halo, { borderColor: paint.borderColor }]} />}
      <Icon name={icon} colour={ink} size={Math.round(size * 0.27)} />
      <Text
        variant={size < 190 ? 'strong' : 'heading'}
        colour={ink}
        centred
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
      {transmission && <TimeLeft key={transmission.id} of={transmission} colour={ink} />}
      <TalkKey
        // A phone's touch area is square, and its corners would reach the dial's numbers.
        hitSlop={-size * 0.08}
        style={styles.key}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs / 2,
    borderWidth: RING,
    borderRadius: radius.capsule,
    pointerEvents: 'box-none',
  },
  key: { position: 'absolute', inset: -RING, borderRadius: radius.capsule },
  halo: {
    position: 'absolute',
    inset: -RING - HALO,
    borderWidth: HALO + 1,
    borderRadius: radius.capsule,
    opacity: 0.3,
    pointerEvents: 'none',
  },
});
