import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import {
  CONTENT_WIDTH,
  CountBadge,
  Icon,
  radius,
  space,
  Tap,
  target,
  Text,
  useTheme,
} from '../design-system';
import { TalkBar } from '../features/radio/TalkBar';
import { tabs, type Tab } from './tabs';
import { useReturnToRadio } from './use-return-to-radio';

function TabButton({ tab, active, onPress }: { tab: Tab; active: boolean; onPress: () => void }) {
  const { colours, compact } = useTheme();
  const { name, useCount = () => 0 } = tab;
  const count = useCount();
  const ink = active ? 'onAccent' : 'quiet';
  return (
    <Tap
      role="tab"
      aria-selected={active}
      aria-label={count > 0 ? `${name}, ${count} new` : name}
      onPress={onPress}
      style={[
        styles.tab,
        { minHeight: compact ? target.usual : target.main },
        active && { backgroundColor: colours.action },
      ]}
    >
      <Icon name={active ? tab.activeIcon : tab.icon} colour={ink} />
      {!compact && (
        <Text variant="tiny" colour={ink} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {name}
        </Text>
      )}
      <CountBadge count={count} style={styles.count} />
    </Tap>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  useReturnToRadio({ state, navigation });
  const { colours, compact, wide } = useTheme();
  const margin = compact ? space.xs : space.sm + space.xs;
  const shown = tabs.filter(({ name }) => state.routeNames.includes(name));
  const current = state.routes[state.index]?.name;
  return (
    <View
      style={[
        styles.dock,
        {
          paddingHorizontal: margin,
          paddingBottom: Math.max(insets.bottom, margin),
          gap: margin / 2 + 2,
        },
      ]}
    >
      {current !== 'Radio' && !wide && <TalkBar />}
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colours.card, padding: compact ? 2 : space.xs }]}
      >
        {shown.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            active={tab.name === current}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', paddingTop: space.xs },
  bar: { flexDirection: 'row', borderRadius: radius.capsule },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.capsule },
  count: { position: 'absolute', top: 1, left: '50%', marginLeft: space.xs },
});
