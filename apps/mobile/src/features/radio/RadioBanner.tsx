import { useStore } from 'zustand';
import { Banner } from '../../design-system';
import { usePlatform, useStation } from '../../shell/context';
import { PlanPrompt } from '../plan/PlanPrompt';
import { MicrophoneBanner } from './MicrophoneBanner';

/** The most pressing thing that the user can put right. */
export function RadioBanner() {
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
  return <PlanPrompt />;
}
