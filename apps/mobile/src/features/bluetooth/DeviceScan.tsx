import type { Bluetooth, DeviceFamily, NearbyDevice } from '@goodcheck/client/bluetooth/port';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActionButton, Card, Row, Sheet, Text } from '../../design-system';
import { useAction } from '../../shell/use-action';

interface Props {
  title: string;
  /** How to make the device show up. */
  hint: string;
  bluetooth: Bluetooth;
  families: DeviceFamily[];
  onPick: (device: NearbyDevice) => void;
  onClose: () => void;
}

/** Scans as soon as it opens, and lists what it finds. */
export function DeviceScan({ title, hint, bluetooth, families, onPick, onClose }: Props) {
  const [found, setFound] = useState<Record<string, NearbyDevice>>({});
  const scan = useAction(() =>
    bluetooth.scan(families, (device) => setFound((known) => ({ ...known, [device.id]: device }))),
  );
  const begin = useEffectEvent(scan.run);
  useEffect(() => begin(), []);
  const devices = Object.values(found);
  const foundNone = devices.length === 0 && !scan.busy && !scan.error;

  return (
    <Sheet title={title} onClose={onClose}>
      {devices.length > 0 && (
        <Card rows>
          {devices.map((device) => (
            <Row
              key={device.id}
              icon="bluetooth"
              title={device.name}
              onPress={() => {
                onClose();
                onPick(device);
              }}
            />
          ))}
        </Card>
      )}
      <Text role="status" variant="small" colour="quiet" centred>
        {foundNone ? `Nothing found. ${hint}` : hint}
      </Text>
      <ActionButton
        look="plain"
        icon="refresh"
        label={scan.busy ? 'Scanning…' : 'Scan again'}
        action={scan}
      />
    </Sheet>
  );
}
