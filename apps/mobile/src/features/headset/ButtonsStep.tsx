import type { Bluetooth, NearbyDevice } from '@goodcheck/client/bluetooth/port';
import { buttonFamilies } from '@goodcheck/client/keys/bluetooth-buttons';
import type { Wizard } from '@goodcheck/client/keys/wizard';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Button, Card, Row, Section } from '../../design-system';
import { usePlatform, useStation } from '../../shell/context';
import { DeviceScan } from '../bluetooth/DeviceScan';
import { SpeakerMicAccess } from './SpeakerMicAccess';
import type { StepProps } from './step-props';
import { StepPage } from './StepPage';
import { showCodes } from './words';

const whatWorks = Platform.select({
  android: 'Try your headset’s buttons and the phone’s side keys.',
  ios: 'An iPhone keeps headset buttons to itself, so use a Bluetooth talk button.',
  default: 'Try your headset’s buttons, a foot switch or a keyboard key.',
});

function BluetoothButtonRow({ wizard, bluetooth }: { wizard: Wizard; bluetooth: Bluetooth }) {
  const connected = useStore(useStation().keys.connected);
  const [scanning, setScanning] = useState(false);
  const [device, setDevice] = useState<NearbyDevice>();
  const status = device && (connected[device.id] ? 'Connected' : 'Connecting…');
  return (
    <Card rows>
      <Row
        icon="bluetooth"
        title={device?.name ?? 'Add a Bluetooth talk button'}
        detail={status}
        onPress={() => setScanning(true)}
      />
      {scanning && (
        <DeviceScan
          title="Talk buttons nearby"
          hint="Press the button to wake it. Don’t pair it in the system’s settings."
          bluetooth={bluetooth}
          families={buttonFamilies}
          onPick={(picked) => {
            setDevice(picked);
            wizard.listenTo(picked);
          }}
          onClose={() => setScanning(false)}
        />
      )}
    </Card>
  );
}

export function ButtonsStep({ wizard, state: { buttons } }: StepProps<'buttons'>) {
  const { bluetooth } = usePlatform();
  const [latest] = buttons;
  const footer = latest && (
    <Button
      label={`Use ${latest.name}`}
      onPress={() => wizard.dispatch({ type: 'choose', button: latest })}
    />
  );

  return (
    <StepPage
      step={1}
      mark={{ icon: 'headset', stage: latest ? 'active' : 'waiting' }}
      title="Press each button"
      text={whatWorks}
      footer={footer}
    >
      <Section title={latest ? 'Choose one to talk with' : 'Buttons found'}>
        <Card rows aria-live="polite">
          {!latest && <Row icon="ellipsis-horizontal" colour="quiet" title="Waiting for a press" />}
          {buttons.map((button) => (
            <Row
              key={button.codes[0]}
              icon="radio-button-on"
              colour={button === latest ? 'action' : 'text'}
              title={button.name}
              detail={`Code ${showCodes(button.codes)}`}
              onPress={() => wizard.dispatch({ type: 'choose', button })}
            />
          ))}
        </Card>
      </Section>
      {bluetooth?.permission && <SpeakerMicAccess permission={bluetooth.permission} />}
      {bluetooth && <BluetoothButtonRow wizard={wizard} bluetooth={bluetooth} />}
    </StepPage>
  );
}
