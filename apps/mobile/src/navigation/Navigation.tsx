import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Loading, space, useTheme } from '../design-system';
import { resumeInvite } from '../features/invites/held-invite';
import { OnAirFrame } from '../features/radio/OnAirFrame';
import { RadioAnnouncer } from '../features/radio/RadioAnnouncer';
import { RadioScreen } from '../features/radio/RadioScreen';
import { HubContext, usePlatform, useStation } from '../shell/context';
import { useMe } from '../shell/use-endpoint';
import { LastingSheet } from './LastingSheet';
import { screenPaths, tabPaths } from './paths';
import { navigationRef, type Routes } from './routes';
import { screens, type StackScreen } from './screens';
import { TabBar } from './TabBar';
import { tabs } from './tabs';
import { useTappedNotification } from './use-tapped-notification';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const stackScreens = Object.entries(screens) as [string, StackScreen<object>][];

function Home() {
  useTappedNotification();
  const { wide } = useTheme();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs
        .filter(({ name }) => !(wide && name === 'Radio'))
        .map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
    </Tabs.Navigator>
  );
}

function linksOn(serverUrl: string, inHub: boolean): LinkingOptions<Routes> {
  return {
    prefixes: [createURL('/'), serverUrl],
    getInitialURL: getLinkingURL,
    config: {
      initialRouteName: inHub ? 'Home' : 'HubList',
      screens: { Home: { screens: tabPaths }, ...screenPaths },
    },
  };
}

/** The signed-in app: the tabs of the live hub, the screens over them, and the radio beside both. */
export function Navigation() {
  const { serverUrl, storage } = usePlatform();
  const { colours, dark, wide } = useTheme();
  const { hub, opening } = useStore(useStation().liveHub.state);
  const { shared } = useMe();
  const inHub = hub !== null;
  const linking = useMemo(() => linksOn(serverUrl, inHub), [serverUrl, inHub]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colours.page } }),
    [dark, colours],
  );

  function onReady() {
    // A phone would offer the link that launched the app to whoever signs in next, too.
    clearInitialURL();
    if (!shared) void resumeInvite(storage);
  }

  if (opening) return <Loading label="Opening your hub…" />;
  return (
    <HubContext value={hub}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={theme}
        onReady={onReady}
        documentTitle={{ enabled: false }}
      >
        <View style={styles.panes}>
          {inHub && wide && (
            <View style={[styles.radio, { borderColor: colours.divider }]}>
              <RadioScreen />
            </View>
          )}
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {/* A change of hub closes every screen, so the app starts again on its first. */}
            <Stack.Group navigationKey={hub?.id ?? 'no hub'}>
              {inHub && <Stack.Screen name="Home" component={Home} />}
              {stackScreens
                .filter(([, screen]) => (inHub || !screen.inHub) && !(shared && screen.personal))
                .map(([name, { component }]) => (
                  <Stack.Screen key={name} name={name} component={component} />
                ))}
            </Stack.Group>
          </Stack.Navigator>
        </View>
      </NavigationContainer>
      <OnAirFrame />
      {inHub && <RadioAnnouncer />}
      {inHub && <LastingSheet key={hub.id} />}
    </HubContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  radio: { width: 420, paddingBottom: space.md, borderRightWidth: 1 },
});
