import type { PairedCamera } from '@goodcheck/client/tally/linked-camera';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Banner, Card, Row, Section } from '../../design-system';
import { useStation } from '../../shell/context';
import { CameraRow } from './CameraRow';
import { MappingSheet } from './MappingSheet';

/** The camera that this device is linked to. */
export function OwnCamera({ camera, onScan }: { camera: PairedCamera; onScan: () => void }) {
  const { linkedCamera } = useStation();
  const { connected, status } = useStore(linkedCamera.state);
  const [editing, setEditing] = useState(false);
  const note =
    connected && status === 'unknown'
      ? 'Some cameras say nothing until a take starts or stops.'
      : 'Keep this device near the camera. Goodcheck only listens, and never controls it.';

  return (
    <Section title="Linked to this device" note={note}>
      {!connected && (
        <Banner
          tone="warning"
          text="Looking for the camera. Is it on and near?"
          action={{ label: 'Scan', onPress: onScan }}
        />
      )}
      <Card rows>
        <CameraRow camera={{ ...camera, status }} source={camera.device.name} />
        <Row icon="pricetag-outline" title="Label and channel" onPress={() => setEditing(true)} />
        <Row icon="unlink" colour="danger" title="Unlink camera" onPress={linkedCamera.unlink} />
      </Card>
      {editing && (
        <MappingSheet
          title="Label and channel"
          saveLabel="Save"
          mapping={camera}
          onSave={linkedCamera.remap}
          onClose={() => setEditing(false)}
        />
      )}
    </Section>
  );
}
