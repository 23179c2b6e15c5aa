import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { space, useTheme } from '../design-system';
import { RadioScreen } from '../features/radio/RadioScreen';
import { HubContext, usePlatform, useStation } from '../shell/context';
import { navigationRef, type Routes } from './routes';
import { screens, type StackScreen } from './screens';
import { TabBar } from './TabBar';
import { tabs } from './tabs';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const stackScreens = Object.entries(screens) as [string, StackScreen<object>][];

function useRadioBeside() {
  return useTheme().wide && tabs.length > 1;
}

function Home() {
  const beside = useRadioBeside();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs
        .filter(({ name }) => !(beside && name === 'Radio'))
        .map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
    </Tabs.Navigator>
  );
}

function linksOn(serverUrl: string, inHub: boolean): LinkingOptions<Routes> {
  return {
    prefixes: [createURL('/'), serverUrl],
    config: {
      initialRouteName: inHub ? 'Home' : 'HubList',
      screens: {
        Home: { screens: Object.fromEntries(tabs.map(({ name }) => [name, name.toLowerCase()])) },
        ...Object.fromEntries(stackScreens.map(([name, { path }]) => [name, path])),
      },
    },
  };
}

/** The signed-in app: the tabs of the live hub, the screens over them, and the radio beside both. */
export function Navigation() {
  const { serverUrl } = usePlatform();
  const { colours, dark } = useTheme();
  const { hub } = useStore(useStation().liveHub.state);
  const beside = useRadioBeside();
  const inHub = hub !== null;
  const linking = useMemo(() => linksOn(serverUrl, inHub), [serverUrl, inHub]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colours.page } }),
    [dark, colours],
  );

  return (
    <HubContext value={hub}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={theme}
        documentTitle={{ enabled: false }}
      >
        <View style={styles.panes}>
          {inHub && beside && (
            <View style={[styles.radio, { borderColor: colours.divider }]}>
              <RadioScreen />
            </View>
          )}
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {inHub && <Stack.Screen name="Home" component={Home} />}
            {stackScreens
              .filter(([, screen]) => inHub || !screen.inHub)
              .map(([name, { component }]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
          </Stack.Navigator>
        </View>
      </NavigationContainer>
    </HubContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  radio: { width: 420, paddingBottom: space.md, borderRightWidth: 1 },
});
