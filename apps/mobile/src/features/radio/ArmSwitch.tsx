import { mayArm } from '@goodcheck/client/radio/radio';
import { isAdmin } from '@goodcheck/rules/access';
import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton, useTheme } from '../../design-system';
import { useHub, useStation } from '../../shell/context';

const switches = {
  latch: { label: 'Latch', off: 'lock-open-outline', on: 'lock-closed', look: 'primary' },
  allCall: { label: 'All Call', off: 'megaphone-outline', on: 'megaphone', look: 'danger' },
} as const;

/** Turns Latch or All Call on. Where the plan lacks it, it leads to Plan. */
export function ArmSwitch({
  kind,
  style,
}: {
  kind: keyof typeof switches;
  style: StyleProp<ViewStyle>;
}) {
  const navigation = useNavigation();
  const hub = useHub();
  const { radio } = useStation();
  const armed = useStore(radio.state, (state) => state.armed === kind);
  const Control = useTheme().compact ? IconButton : Button;
  const { label, on, off, look } = switches[kind];
  if (kind === 'allCall' && !isAdmin(hub.role)) return null;
  return (
    <Control
      role="switch"
      aria-checked={armed}
      label={label}
      icon={armed ? on : off}
      look={armed ? look : 'plain'}
      style={style}
      onPress={() => {
        if (mayArm(hub, kind)) radio.arm(armed ? 'hold' : kind);
        else navigation.navigate('Plan', { reason: `${label} needs the Pro plan.` });
      }}
    />
  );
}
