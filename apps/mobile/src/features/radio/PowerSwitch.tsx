import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../design-system';
import { useStation } from '../../shell/context';

export function PowerSwitch({ style }: { style: StyleProp<ViewStyle> }) {
  const { radio } = useStation();
  const on = useStore(radio.state, (state) => state.on);
  return (
    <IconButton
      role="switch"
      aria-checked={on}
      label="Radio power"
      icon="power"
      look={on ? 'plain' : 'inverse'}
      style={style}
      onPress={() => radio.setOn(!on)}
    />
  );
}
