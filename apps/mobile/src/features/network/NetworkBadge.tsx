import type { NetworkMode } from '@goodcheck/client/link/link';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Icon,
  radius,
  space,
  target,
  Text,
  useTheme,
  type Accent,
  type IconName,
} from '../../design-system';
import { useStation } from '../../shell/context';

const looks: Record<NetworkMode, { label: string; icon: IconName; colour: Accent }> = {
  cloud: { label: 'Cloud', icon: 'cloud-done', colour: 'good' },
  local: { label: 'Local', icon: 'wifi', colour: 'info' },
  offline: { label: 'Offline', icon: 'cloud-offline', colour: 'warning' },
};

export function NetworkBadge() {
  const { colours } = useTheme();
  const { label, icon, colour } = looks[useStore(useStation().link.state).mode];
  return (
    <View
      role="status"
      aria-label={`Network: ${label}`}
      style={[styles.badge, { backgroundColor: colours.card }]}
    >
      <Icon name={icon} colour={colour} size={18} />
      <Text variant="smallStrong" colour={colour}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: target.usual,
    paddingHorizontal: space.md - 2,
    borderRadius: radius.capsule,
  },
});
