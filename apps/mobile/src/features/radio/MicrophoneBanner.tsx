import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner, Button, Sheet, space, Text } from '../../design-system';
import { usePlatform } from '../../shell/context';

/** A phone opens its settings. A page cannot, so it says where they are. */
export function MicrophoneBanner({ problem }: { problem: 'denied' | 'missing' }) {
  const { sound } = usePlatform();
  const [explaining, setExplaining] = useState(false);

  function retry() {
    setExplaining(false);
    void sound.open();
  }
  function allow() {
    if (Platform.OS === 'web') setExplaining(true);
    else void Linking.openSettings();
  }
  const banners = {
    denied: { text: 'The microphone is blocked.', action: { label: 'Allow', onPress: allow } },
    missing: { text: 'No microphone was found.', action: { label: 'Try again', onPress: retry } },
  };

  return (
    <>
      <Banner tone="warning" icon="mic-off" {...banners[problem]} />
      {explaining && (
        <Sheet title="Allow the microphone" onClose={() => setExplaining(false)}>
          <Text colour="quiet" style={{ paddingHorizontal: space.sm }}>
            Open this site’s settings from the icon beside the browser’s address, and allow
            Microphone. Nothing is sent unless you are talking.
          </Text>
          <Button label="Try again" onPress={retry} />
        </Sheet>
      )}
    </>
  );
}
