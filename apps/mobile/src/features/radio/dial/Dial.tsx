import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Icon, radius } from '../../../design-system';
import { useHub } from '../../../shell/context';
import { channelTitle } from '../../../shell/words';
import { TalkButton } from '../talk/TalkButton';
import { Adjustable } from './Adjustable';
import { DialFace } from './DialFace';
import { radii } from './geometry';
import { useTurning } from './use-turning';

const LARGEST = 380;
const POINTER = 18;

function Ring({ size }: { size: number }) {
  const { channels } = useHub();
  const { active, locked, position, gesture, step } = useTurning(size);
  const channel = channels[active];
  return (
    <>
      <View style={[styles.centre, styles.pointer]}>
        <Icon name={locked ? 'lock-closed' : 'caret-down'} size={locked ? 13 : POINTER + 2} />
      </View>
      <View style={styles.centre}>
        <Adjustable
          aria-label="Channel"
          aria-valuemin={1}
          aria-valuemax={Math.max(1, channels.length)}
          aria-valuenow={active + 1}
          aria-valuetext={channel && channelTitle(channel)}
          aria-disabled={locked}
          onStep={step}
          style={styles.round}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.centre}>
              <DialFace size={size} position={position} channels={channels} active={active} />
            </View>
          </GestureDetector>
        </Adjustable>
        <View style={styles.hub}>
          <TalkButton size={Math.round(2 * size * radii.button)} />
        </View>
      </View>
    </>
  );
}

/** The channel ring with the talk button inside it, as large as the room it is given. */
export function Dial() {
  const [size, setSize] = useState(0);
  return (
    <View
      style={[styles.centre, styles.room]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab has no size, and should come back as it was.
        if (layout.width === 0) return;
        setSize(Math.floor(Math.min(LARGEST, layout.width * 0.94, layout.height - POINTER)));
      }}
    >
      {size > 0 && <Ring size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  pointer: { height: POINTER },
  round: { borderRadius: radius.capsule, overflow: 'hidden' },
  hub: { position: 'absolute', pointerEvents: 'box-none' },
});
