import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Icon, radius, space, Text, useTheme } from '../../design-system';
import { modeLooks } from './looks';
import { NetworkSheet } from './NetworkSheet';
import { useNetwork } from './use-network';

export function NetworkBadge() {
  const { colours, compact } = useTheme();
  const { mode, inReach, alone } = useNetwork();
  const [open, setOpen] = useState(false);
  const { label, icon, colour } = modeLooks[mode];
  const reach = mode === 'local' ? `, ${inReach.length} in reach` : '';
  return (
    <>
      <Chip
        aria-label={`Network: ${label}${reach}`}
        aria-live="polite"
        onPress={() => setOpen(true)}
      >
        {!(compact && mode === 'local') && <Icon name={icon} colour={colour} size={18} />}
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
      {open && <NetworkSheet onClose={() => setOpen(false)} />}
    </>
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
