import { isAdmin } from '@goodcheck/rules/access';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Banner, useTheme } from '../../design-system';
import { useHub, usePlatform, useStation } from '../../shell/context';
import { PlanPrompt } from '../plan/PlanPrompt';
import { MicrophoneBanner } from './MicrophoneBanner';

/** The most pressing thing that the user can put right. */
export function RadioBanner() {
  const navigation = useNavigation();
  const { compact } = useTheme();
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
  const alone = isAdmin(hub.role) && hub.members.length === 1;
  return (
    <>
      {alone && (
        <Banner
          tone="info"
          icon="person-add"
          text="Only you so far."
          action={{ label: 'Invite crew', onPress: () => navigation.navigate('Invite') }}
        />
      )}
      {!(alone && compact) && <PlanPrompt />}
    </>
  );
}
