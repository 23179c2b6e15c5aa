import type { HeadsetProfile } from '@goodcheck/client/keys/profiles';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Button, Card, EmptyState, Row, Section } from '../../design-system';
import type { RouteProps } from '../../navigation/routes';
import { useStation } from '../../shell/context';
import { Page } from '../../shell/Page';
import { RemoveButton } from '../../shell/RemoveButton';
import { modeWords } from './words';

const limits = Platform.select({
  android: 'Headset, Bluetooth and PTT keys work with the screen off. Volume keys do not.',
  ios: 'Bluetooth buttons work with the screen off, while the radio is on.',
  default:
    'Keyboard keys work while this window is in front. After a reload, add a Bluetooth button again.',
});

function ProfileRow({ profile }: { profile: HeadsetProfile }) {
  const { keys } = useStation();
  const { headsetName, keyName, mode, deviceId } = profile;
  const connected = useStore(keys.connected);
  const link = deviceId && (connected[deviceId] ? 'Connected' : 'Out of reach');
  return (
    <Row
      icon={deviceId ? 'bluetooth' : 'headset-outline'}
      title={headsetName}
      detail={`${link ?? keyName} · ${modeWords[mode].name}`}
      trailing={
        <RemoveButton
          icon="trash-outline"
          verb="Remove"
          what={headsetName}
          consequence="Its button will no longer talk."
          remove={() => keys.remove(profile)}
        />
      }
    />
  );
}

export function HeadsetsScreen({ navigation }: RouteProps<'Headsets'>) {
  const { profiles } = useStore(useStation().keys.saved);
  const footer = (
    <Button
      icon="sparkles"
      label="Headset Wizard"
      onPress={() => navigation.navigate('HeadsetWizard')}
    />
  );
  return (
    <Page title="Headsets and keys" footer={footer}>
      {profiles.length === 0 ? (
        <EmptyState
          icon="headset-outline"
          title="Talk without the screen"
          text="The wizard learns a headset button, a side key, a foot switch or a Bluetooth talk button in about a minute."
        />
      ) : (
        <Section title="Saved on this device" note={limits}>
          <Card rows>
            {profiles.map((profile) => (
              <ProfileRow key={profile.codes[0]} profile={profile} />
            ))}
          </Card>
        </Section>
      )}
    </Page>
  );
}
