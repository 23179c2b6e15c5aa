import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Icon, radius, space, Tap, target, Text, useTheme } from '../../design-system';
import { useStation } from '../../shell/context';

export function BusySwitch() {
  const { presence } = useStation();
  const { busy } = useStore(presence.choice);
  const { colours } = useTheme();
  const ink = busy ? 'onAccent' : 'text';
  return (
    <Tap
      role="switch"
      aria-checked={busy}
      onPress={() => presence.setBusy(!busy)}
      style={[styles.chip, { backgroundColor: busy ? colours.warning : colours.card }]}
    >
      <Icon name={busy ? 'remove-circle' : 'remove-circle-outline'} colour={ink} size={20} />
      <Text variant="smallStrong" colour={ink}>
        {busy ? 'Busy' : 'Set busy'}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    minHeight: target.usual,
    paddingHorizontal: space.md - 2,
    borderRadius: radius.capsule,
  },
});
