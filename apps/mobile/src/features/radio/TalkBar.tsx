import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Confined, Disc, Icon, radius, space, target, useTheme } from '../../design-system';
import { useStation } from '../../shell/context';
import { LevelMeter } from './LevelMeter';
import { useRadioStatus } from './status';
import { StatusLines } from './StatusLines';
import { TalkKey } from './talk/TalkKey';
import { TimeLeft } from './talk/TimeLeft';
import { useTalkFace } from './talk/use-talk-face';

/** The radio in one line, for wherever the Radio screen is out of sight. */
export function TalkBar() {
  const { colours, compact } = useTheme();
  const { channel, transmission } = useStore(useStation().radio.state);
  const status = useRadioStatus();
  const { icon, ink, paint } = useTalkFace();
  return (
    <View style={[styles.bar, !compact && styles.roomy, { backgroundColor: colours.raised }]}>
      <Disc size={10} fill={status.accent ?? channel?.colour} />
      <Confined>
        <StatusLines small status={status} />
        {transmission ? (
          <TimeLeft key={transmission.id} of={transmission} colour={status.accent} />
        ) : (
          <LevelMeter status={status} />
        )}
      </Confined>
      <TalkKey style={[styles.key, paint]}>
        <Icon name={icon} colour={ink} />
      </TalkKey>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingLeft: space.md + 2,
    borderRadius: radius.capsule,
  },
  roomy: { paddingVertical: space.xs, paddingRight: space.xs },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    width: target.usual,
    height: target.usual,
    borderWidth: 3,
    borderRadius: radius.capsule,
  },
});
