import { StyleSheet, View } from 'react-native';
import { Chip, Icon, radius, space, Text, useTheme } from '../../design-system';
import { showLastingSheet } from '../../navigation/LastingSheet';
import { modeLooks } from './looks';
import { NetworkSheet } from './NetworkSheet';
import { useNetwork } from './use-network';

export function NetworkBadge() {
  const { colours, compact, crowded } = useTheme();
  const { mode, inReach, alone } = useNetwork();
  const { label, icon, colour } = modeLooks[mode];
  const reach = mode === 'local' ? `, ${inReach.length} in reach` : '';
  const wordOnly = crowded || (compact && mode === 'local');
  return (
    <Chip
      aria-label={`Network: ${label}${reach}`}
      aria-live="polite"
      onPress={() => showLastingSheet(NetworkSheet)}
    >
      {!wordOnly && <Icon name={icon} colour={colour} size={18} />}
      <Text variant="smallStrong" colour={colour}>
        {label}
      </Text>
      {mode === 'local' && (
        <View style={[styles.count, { backgroundColor: colours[alone ? 'warning' : colour] }]}>
          <Text variant="smallStrong" colour="onAccent">
            {inReach.length}
          </Text>
        </View>
      )}
    </Chip>
  );
}

const styles = StyleSheet.create({
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: space.lg,
    minHeight: space.lg,
    marginRight: -2,
    paddingHorizontal: space.xs,
    borderRadius: radius.capsule,
  },
});
