import * as clientModule from '@goodcheck/client/client';
import { createApp } from '@goodcheck/mobile/app';
import { screenPaths } from '@goodcheck/mobile/navigation/paths';
import { navigationRef } from '@goodcheck/mobile/navigation/routes';
import { tabs } from '@goodcheck/mobile/navigation/tabs';
import { handset } from '@goodcheck/mobile/platform/handset/handset';
import { createPlatform } from '@goodcheck/mobile/platform/platform';
import {
  act,
  configure,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  PermissionsAndroid,
  Platform,
} from 'react-native';

const { session, hub, userId } = JSON.parse(process.env.SCENES)[Platform.OS];
/** For the parameters in a screen's path. */
const samples = { channelId: hub.channels[0].id, threadId: hub.channels[0].id, userId };

configure({ asyncUtilTimeout: 20_000 });
const size = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: size, screen: size });
handset?.system.outputs.push({ id: 10, type: 7, name: 'Speaker mic' });

const opened = jest.spyOn(clientModule, 'openClient');
const errors = [];
jest.spyOn(console, 'error').mockImplementation((...words) => {
  // The client runs on a real socket, whose events keep to no test's schedule.
  if (!String(words[0]).includes('not wrapped in act')) errors.push(words.join(' '));
});
let client;

async function launch({ signedIn = true } = {}) {
  const platform = createPlatform();
  await platform.secrets.setItem(clientModule.SESSION_KEY, signedIn ? JSON.stringify(session) : '');
  const App = createApp(platform);
  client = await opened.mock.results.at(-1).value;
  client.state.getState().station?.liveHub.open(hub.id);
  await renderAsync(<App />);
  const sign = signedIn ? 'Network: Cloud' : 'Email';
  await waitFor(() => expect(errors.length + screen.queryAllByLabelText(sign).length).not.toBe(0));
  expect(errors).toEqual([]);
}

async function show(name, ...route) {
  await act(async () => navigationRef.navigate(...route));
  expect(errors).toEqual([]);
  await waitFor(() => {
    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect(client.state.getState().station.queries.client.isFetching()).toBe(0);
  });
}

/** A browser shows text outside a `Text`; a phone throws. */
const bareText = (node) =>
  typeof node === 'string'
    ? [node]
    : node.type === 'Text'
      ? []
      : (node.children ?? []).flatMap(bareText);

function expectWhole() {
  expect(screen.getAllByText(/\w/).length).toBeGreaterThan(0);
  expect([screen.toJSON()].flat().flatMap(bareText)).toEqual([]);
  expect(errors).toEqual([]);
}

afterEach(() => {
  client.close();
  handset?.powerOff();
  errors.length = 0;
});

test('Sign In', async () => {
  await launch({ signedIn: false });
  expectWhole();
});

test.each(tabs.map(({ name }) => name))('the %s tab', async (name) => {
  await launch();
  await show(name, 'Home', { screen: name });
  expectWhole();
});

test.each(Object.entries(screenPaths))('%s', async (name, path) => {
  const params = [...path.matchAll(/:(\w+)/g)].map(([, key]) => [key, samples[key]]);
  await launch();
  await show(name, name, Object.fromEntries(params));
  expectWhole();
});

test('a screen reader is told who is talking, also where the radio is out of sight', async () => {
  await launch();
  await show('Settings', 'Settings');
  const { traffic } = client.state.getState().station.radio;
  const talker = { userId, name: 'Key Grip', transmission: 1, allCall: false };
  act(() => traffic.setState({ [samples.channelId]: { talker } }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Key Grip');
});

test('Live-Sight rings with a self-view, and its speaker key leaves the headset', async () => {
  await launch();
  await show('People', 'Home', { screen: 'People' });
  fireEvent.press(screen.getByLabelText('Live-Sight Key Grip'));
  await screen.findByText('Ringing…');
  expect(screen.getByLabelText('Your camera')).toBeTruthy();
  fireEvent.press(screen.getByRole('switch', { name: /Speaker/, checked: false }));
  await screen.findByRole('switch', { name: /Speaker/, checked: true });
  expectWhole();
  fireEvent.press(screen.getByText('Hang up'));
  expect(screen.queryByLabelText('Your camera')).toBeNull();
});

test('the route picker moves the sound from a headset to the speaker', async () => {
  await launch();
  fireEvent.press(await screen.findByLabelText('Sound through: Bluetooth'));
  expect(screen.getByRole('radio', { name: /Speaker mic/ })).toBeChecked();
  fireEvent.press(screen.getByText('Speaker'));
  await screen.findByLabelText('Sound through: Speaker');
  expect(screen.queryByText('Reconnect your headset.')).toBeNull();
});

test('Settings warns of battery saving on Android alone, and asks to be exempt', async () => {
  await launch();
  await show('Settings', 'Settings');
  fireEvent.press(await screen.findByText(handset ? 'At risk' : /Works with the screen off/));
  expect(handset?.system.batteryExempt).toBe(handset ? true : undefined);
});

if (handset) {
  test('Back goes from the code to the address', async () => {
    await launch({ signedIn: false });
    await act(() => client.emailSignIn.sendCode('gaffer@example.com'));
    await screen.findByText('Check your email');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('gaffer@example.com');
  });

  test('the wizard offers the permission that a speaker mic needs, until it is given', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    const check = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    await launch();
    await show('HeadsetWizard', 'HeadsetWizard');
    const offer = await screen.findByText('Allow Nearby devices');
    check.mockResolvedValue(true);
    fireEvent.press(offer);
    await waitFor(() => expect(offer).not.toBeOnTheScreen());
    expect(request.mock.calls).toEqual([['android.permission.BLUETOOTH_CONNECT']]);
    version.mockRestore();
  });
}

test('a hub placed under a storm gets the modal, and its map gets radar', async () => {
  await launch();
  await show('HubLocation', 'HubLocation');
  fireEvent(await screen.findByLabelText(/^Map of/), 'press', {
    nativeEvent: { lngLat: [-97.4, 35.2] },
  });
  fireEvent.press(screen.getByText('Save location'));
  fireEvent.press(await screen.findByRole('button', { name: 'Acknowledge', disabled: false }));
  await show('Alerts', 'Home', { screen: 'Alerts' });
  await screen.findByText('1 of 2 acknowledged');
  await waitFor(() => expect(screen.UNSAFE_getByType('ImageSource').props.url).toMatch(/^file:/));
  expectWhole();
});
