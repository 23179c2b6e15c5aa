import type { RadioState } from '@goodcheck/client/radio/radio';
import { allCaller } from '@goodcheck/client/radio/traffic';
import type { ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useTheme, type Colour, type IconName } from '../../../design-system';
import { useStation } from '../../../shell/context';
import { isAsleep, obstacleLooks, onAirLook } from '../status';

interface Face {
  icon: IconName;
  label: string;
  ring: Colour;
  ink: Colour;
}

const ready = {
  hold: { icon: 'mic', label: 'Push to talk', ring: 'action', ink: 'text' },
  latch: { icon: 'lock-open', label: 'Tap to talk', ring: 'action', ink: 'action' },
  allCall: {
    icon: 'megaphone',
    label: 'Hold to call\nall channels',
    ring: 'danger',
    ink: 'danger',
  },
} as const;
const onAirLabels = { hold: 'Talking', latch: 'Tap to stop', allCall: 'All channels' };

function faceFor(state: RadioState, busy: boolean): Face {
  const { transmission, obstacle, armed } = state;
  if (transmission) {
    const { icon, accent } = onAirLook(transmission);
    return { icon, label: onAirLabels[transmission.kind], ring: accent, ink: 'onAccent' };
  }
  if (isAsleep(state)) {
    return { icon: 'power', label: 'Tap to turn\nthe radio on', ring: 'warning', ink: 'warning' };
  }
  if (busy && armed !== 'allCall') {
    return { icon: 'volume-high', label: 'Listening', ring: 'good', ink: 'good' };
  }
  if (!obstacle) return ready[armed];
  return { icon: obstacleLooks[obstacle].icon, label: 'Can’t talk', ring: 'divider', ink: 'quiet' };
}

/** How a talk button looks now, large or small. */
export function useTalkFace(): Omit<Face, 'ring'> & { paint: ViewStyle } {
  const { colours } = useTheme();
  const { radio } = useStation();
  const state = useStore(radio.state);
  const talker = useStore(
    radio.traffic,
    (traffic) => allCaller(traffic) ?? (state.channel && traffic[state.channel.id]?.talker),
  );
  const { ring, ...face } = faceFor(state, talker !== undefined);
  const backgroundColor = colours[state.transmission ? ring : 'raised'];
  return { ...face, paint: { borderColor: colours[ring], backgroundColor } };
}
