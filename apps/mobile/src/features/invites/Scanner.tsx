import { readInviteCode } from '@goodcheck/rules/invite-code';
import { Camera, CameraView } from 'expo-camera';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  fixed,
  IconDisc,
  InlineError,
  radius,
  space,
  Text,
  useTheme,
} from '../../design-system';
import { prepareDecoder } from '../../platform/qr/decoder';
import { useAction } from '../../shell/use-action';

/** Asks for the camera only when the user wants to scan. */
export function Scanner({ onCode }: { onCode: (code: string) => void }) {
  const { colours, compact } = useTheme();
  const [scanning, setScanning] = useState(false);
  const [problem, setProblem] = useState<string>();
  const start = useAction(async () => {
    setProblem(undefined);
    if (!(await Camera.requestCameraPermissionsAsync()).granted) {
      setProblem('Camera permission denied. Allow it in your settings, or enter the code below.');
      return;
    }
    await prepareDecoder();
    setScanning(true);
  });

  function onScanned({ data }: { data: string }) {
    const code = readInviteCode(data);
    setScanning(!code);
    setProblem(code ? undefined : 'That QR code is not a Goodcheck invite.');
    if (code) onCode(code);
  }

  function onFailed() {
    setScanning(false);
    setProblem('The camera did not start. Enter the code below.');
  }

  return (
    <View style={styles.scanner}>
      {scanning ? (
        <View role="img" aria-label="Camera: point it at the invite" style={styles.viewfinder}>
          <CameraView
            style={StyleSheet.absoluteFill}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={onScanned}
            onMountError={onFailed}
          />
          <View style={[styles.frame, { borderColor: colours.action }]} />
        </View>
      ) : (
        <Card>
          {!compact && (
            <View style={styles.centred}>
              <IconDisc icon="qr-code-outline" colour="action" size={88} />
            </View>
          )}
          <Text colour="quiet" centred>
            Point the camera at the invite on an admin’s screen.
          </Text>
          <Button
            look="inverse"
            icon="scan"
            label="Scan QR code"
            busy={start.busy}
            onPress={() => start.run()}
          />
        </Card>
      )}
      <InlineError message={problem ?? start.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { gap: space.sm },
  centred: { alignItems: 'center' },
  viewfinder: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: fixed.black,
  },
  frame: { height: '75%', aspectRatio: 1, borderWidth: 3, borderRadius: radius.field },
});
