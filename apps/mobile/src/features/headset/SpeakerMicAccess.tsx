import type { BluetoothPermission } from '@goodcheck/client/bluetooth/port';
import { Card, Row } from '../../design-system';
import { useSystemSetting } from '../phone/use-system-setting';

/** A speaker microphone is paired in the system's settings, so no scan of ours has asked for it. */
export function SpeakerMicAccess({ permission }: { permission: BluetoothPermission }) {
  const [allowed, refresh] = useSystemSetting(permission.read);
  if (allowed !== false) return null;
  return (
    <Card rows>
      <Row
        icon="mic-outline"
        title="Allow Nearby devices"
        detail="A Bluetooth speaker mic’s talk key needs it"
        onPress={() => void permission.request().then(refresh)}
      />
    </Card>
  );
}
