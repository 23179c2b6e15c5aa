import { isAdmin } from '@goodcheck/rules/access';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Banner } from '../../design-system';
import { useHub, usePlatform, useStation } from '../../shell/context';
import { MicrophoneBanner } from './MicrophoneBanner';

/** The most pressing thing that the user can put right. */
export function RadioBanner() {
  const navigation = useNavigation();
  const hub = useHub();
  const { radio } = useStation();
  const obstacle = useStore(radio.state, (state) => state.obstacle);
  const { microphone } = useStore(usePlatform().sound.state);

  if (obstacle === 'headsetLost') {
    return (
      <Banner
        tone="warning"
        icon="headset"
        text="Reconnect your headset."
        action={{ label: 'Use speaker', onPress: radio.allowLoudspeaker }}
      />
    );
  }
  if (microphone === 'denied' || microphone === 'missing') {
    return <MicrophoneBanner problem={microphone} />;
  }
  return (
    <>
      {isAdmin(hub.role) && hub.members.length === 1 && (
        <Banner
          tone="info"
          icon="person-add"
          text="Nobody else is here yet."
          action={{ label: 'Invite crew', onPress: () => navigation.navigate('Invite') }}
        />
      )}
    </>
  );
}
