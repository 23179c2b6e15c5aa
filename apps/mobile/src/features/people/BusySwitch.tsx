import { useStore } from 'zustand';
import { Chip, Icon, Text, useTheme } from '../../design-system';
import { useStation } from '../../shell/context';

export function BusySwitch() {
  const { presence } = useStation();
  const { busy } = useStore(presence.choice);
  const { crowded } = useTheme();
  const ink = busy ? 'onAccent' : 'text';
  return (
    <Chip
      role="switch"
      aria-checked={busy}
      onPress={() => presence.setBusy(!busy)}
      fill={busy ? 'warning' : 'card'}
    >
      {!crowded && (
        <Icon name={busy ? 'remove-circle' : 'remove-circle-outline'} colour={ink} size={20} />
      )}
      <Text variant="smallStrong" colour={ink}>
        {busy ? 'Busy' : 'Set busy'}
      </Text>
    </Chip>
  );
}
