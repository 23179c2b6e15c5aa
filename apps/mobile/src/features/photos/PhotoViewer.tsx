import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner, fixed, IconButton, Modal, space } from '../../design-system';
import { useStation } from '../../shell/context';
import { DevicePhoto } from './DevicePhoto';
import { StoredPhoto } from './StoredPhoto';
import { useZoom } from './use-zoom';

interface Props {
  imageKey: string;
  /** It came from a peer, and `imageKey` names its file. */
  onDevice?: boolean;
  label: string;
  onClose: () => void;
}

function Waiting({ failed, onRetry }: { failed: boolean; onRetry: () => void }) {
  const { mode } = useStore(useStation().link.state);
  if (mode !== 'cloud')
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        text="This photo will load once you are back online."
      />
    );
  if (failed)
    return (
      <Banner
        tone="danger"
        text="The photo didn’t load."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  return <Banner tone="info" icon="image-outline" text="Loading the photo…" />;
}

/** A photo over the whole screen. Its thumbnail stands in until the full one has loaded. */
export function PhotoViewer({ imageKey, onDevice, label, onClose }: Props) {
  const insets = useSafeAreaInsets();
  const { gesture, style, zoomBy } = useZoom();
  const [loaded, setLoaded] = useState(false);
  const [failed, setFailed] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const stored = { imageKey, fit: 'contain', onLoad: () => setLoaded(true) } as const;
  return (
    <Modal aria-label={label} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.backdrop}>
        <GestureDetector gesture={gesture}>
          <View role="img" aria-label={label} collapsable={false} style={styles.fill}>
            <Animated.View style={[styles.fill, style]}>
              {onDevice ? (
                <DevicePhoto id={imageKey} file={imageKey} fit="contain" />
              ) : (
                <Fragment key={attempt}>
                  <StoredPhoto {...stored} />
                  <StoredPhoto {...stored} size="full" onFailed={setFailed} />
                </Fragment>
              )}
            </Animated.View>
          </View>
        </GestureDetector>
        {!loaded && !onDevice && (
          <View style={styles.waiting}>
            <Waiting failed={failed} onRetry={() => setAttempt(attempt + 1)} />
          </View>
        )}
        <View style={[styles.buttons, { top: insets.top + space.md }]}>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <View style={[styles.buttons, { bottom: insets.bottom + space.md }]}>
          <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / 2)} />
          <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(2)} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: fixed.black },
  fill: { flex: 1 },
  waiting: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '100%',
    maxWidth: 360,
    padding: space.md,
    alignSelf: 'center',
    justifyContent: 'center',
  },
  buttons: { position: 'absolute', right: space.md, flexDirection: 'row', gap: space.sm },
});
