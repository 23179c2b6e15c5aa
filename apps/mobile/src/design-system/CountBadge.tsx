import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

/** A number of things that want attention. Shows nothing for none. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const { colours } = useTheme();
  if (count === 0) return null;
  return (
    <View
      style={[styles.badge, { backgroundColor: colours.action, borderColor: colours.card }, style]}
    >
      <Text variant="tiny" colour="onAccent" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderRadius: radius.capsule,
  },
});
