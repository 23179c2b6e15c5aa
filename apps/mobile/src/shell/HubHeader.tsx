import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, space, Tap, target, Text } from '../design-system';
import { NetworkBadge } from '../features/network/NetworkBadge';
import { useHub } from './context';
import { useMe } from './use-endpoint';

/** The top of each tab: the hub's name opens the hub list, and the gear opens Settings. */
export function HubHeader() {
  const navigation = useNavigation();
  const { name } = useHub();
  const { shared } = useMe();
  const title = (
    <Text variant="heading" numberOfLines={1} style={styles.name}>
      {name}
    </Text>
  );
  return (
    <View style={styles.header}>
      {shared ? (
        <View style={styles.hub}>{title}</View>
      ) : (
        <Tap
          aria-label={`Switch hub: ${name}`}
          onPress={() => navigation.navigate('HubList')}
          style={styles.hub}
        >
          {title}
          <Icon name="chevron-down" size={18} />
        </Tap>
      )}
      <NetworkBadge />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hub: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.usual,
  },
  name: { flexShrink: 1 },
});
