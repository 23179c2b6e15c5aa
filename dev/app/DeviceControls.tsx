import { Button, palettes, space, Text } from '@goodcheck/mobile/design-system';
import type { ComponentType } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { holdButton, holdHeadsetKey, rig, tapPlayPause } from './simulated-devices';

function HeldKey({ label, hold }: { label: string; hold: (down: boolean) => void }) {
  return (
    <Button
      look="plain"
      label={label}
      onPointerDown={() => hold(true)}
      onPointerUp={() => hold(false)}
      onPointerLeave={() => hold(false)}
    />
  );
}

function DeviceControls() {
  const { headsetInUse, buttonInUse, cameraInUse, cameraOn, recording } = useStore(rig);
  if (!headsetInUse && !buttonInUse && !cameraInUse) return null;
  return (
    <ScrollView horizontal role="toolbar" style={styles.strip} contentContainerStyle={styles.keys}>
      <Text variant="label">Simulated</Text>
      {cameraInUse && (
        <>
          <Button
            look="plain"
            label={recording ? 'Cut' : 'Roll'}
            onPress={() => rig.setState({ recording: !recording })}
          />
          <Button
            look="plain"
            label={cameraOn ? 'Camera off' : 'Camera on'}
            onPress={() => rig.setState({ cameraOn: !cameraOn })}
          />
        </>
      )}
      {buttonInUse && <HeldKey label="Talk button" hold={holdButton} />}
      {headsetInUse && (
        <>
          <HeldKey label="Headset key" hold={holdHeadsetKey} />
          <Button look="plain" label="Play/pause" onPress={tapPlayPause} />
        </>
      )}
    </ScrollView>
  );
}

/** Puts the simulated devices' buttons in a strip under the app. */
export const withDeviceControls = (App: ComponentType): ComponentType =>
  function AppWithControls() {
    return (
      <View style={styles.fill}>
        <App />
        <DeviceControls />
      </View>
    );
  };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { flexGrow: 0, backgroundColor: palettes.dark.divider },
  keys: { alignItems: 'center', gap: space.sm, padding: space.sm },
});
