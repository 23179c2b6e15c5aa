import type { NearbyDevice } from '@goodcheck/client/bluetooth/port';
import { cameraKey, type HubCamera } from '@goodcheck/client/tally/tally';
import { cameraFamilies } from '@goodcheck/client/tally/watch-camera';
import { findMember } from '@goodcheck/rules/access';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Banner, Button, Card, EmptyState, Section } from '../../design-system';
import { useHub, usePlatform, useStation } from '../../shell/context';
import { Page } from '../../shell/Page';
import { DeviceScan } from '../bluetooth/DeviceScan';
import { CameraRow } from './CameraRow';
import { MappingSheet } from './MappingSheet';
import { OwnCamera } from './OwnCamera';

const USUAL_LABELS = ['A', 'B', 'C', 'D', 'E', 'F'].map((letter) => `${letter} Cam`);
const freeLabel = (cameras: HubCamera[]) =>
  USUAL_LABELS.find((usual) => !cameras.some(({ label }) => label === usual)) ?? '';

export function TallyScreen() {
  const hub = useHub();
  const { bluetooth } = usePlatform();
  const { tally, linkedCamera, link } = useStation();
  const { camera } = useStore(linkedCamera.state);
  const { cameras } = useStore(tally.state);
  const offline = useStore(link.state).mode === 'offline';
  const [scanning, setScanning] = useState(false);
  const [picked, setPicked] = useState<NearbyDevice>();
  const others = cameras.filter(({ cameraId }) => cameraId !== camera?.cameraId);
  const scan = () => setScanning(true);

  const footer = bluetooth ? (
    <Button icon="bluetooth" label="Scan for cameras" onPress={scan} />
  ) : (
    <Banner tone="info" text="This browser has no Bluetooth. Link a camera from the phone app." />
  );

  return (
    <Page title="Tally Setup" subtitle={hub.name} footer={!camera && footer}>
      {offline && (
        <Banner tone="warning" icon="cloud-offline" text="Offline. Tally can’t reach the crew." />
      )}
      {camera && <OwnCamera camera={camera} onScan={scan} />}
      {others.length > 0 && (
        <Section title="Linked by the crew">
          <Card rows>
            {others.map((other) => (
              <CameraRow
                key={cameraKey(other)}
                camera={other}
                source={findMember(hub, other.reporterId)?.displayName}
              />
            ))}
          </Card>
        </Section>
      )}
      {!camera && others.length === 0 && (
        <EmptyState
          icon="videocam-outline"
          title="Show the crew when you roll"
          text="Link a Blackmagic, GoPro or Sony camera. While it records, every radio in the hub shows a red light, and rings turn to vibration."
        />
      )}
      {scanning && bluetooth && (
        <DeviceScan
          title="Cameras nearby"
          hint="Turn on the camera’s Bluetooth, and open its pairing screen."
          bluetooth={bluetooth}
          families={cameraFamilies}
          onPick={setPicked}
          onClose={() => setScanning(false)}
        />
      )}
      {picked && (
        <MappingSheet
          title={picked.name}
          saveLabel="Pair"
          mapping={camera ?? { label: freeLabel(cameras), channelId: null }}
          onSave={(mapping) => linkedCamera.pair(picked, mapping)}
          onClose={() => setPicked(undefined)}
        />
      )}
    </Page>
  );
}
