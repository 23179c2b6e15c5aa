import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Row } from '../../design-system';
import { usePlatform, useStation } from '../../shell/context';
import { useSystemSetting } from './use-system-setting';

const row = { icon: 'moon-outline', title: 'Background service' } as const;
const unrestricted = () => true;

export function BackgroundRow() {
  const { battery } = usePlatform();
  const { radio } = useStation();
  const on = useStore(radio.state, (state) => state.on);
  const [exempt] = useSystemSetting(battery?.isBatteryExempt ?? unrestricted);

  if (Platform.OS === 'web') {
    return <Row {...row} detail="In a browser, the radio runs while this tab is open" />;
  }
  if (!on) {
    return (
      <Row
        {...row}
        value="Off"
        detail="It runs while the radio is on. Tap to turn it on"
        onPress={() => radio.setOn(true)}
      />
    );
  }
  if (exempt === false) {
    return (
      <Row
        {...row}
        colour="warning"
        value="At risk"
        detail="Battery saving may stop the radio in your pocket. Tap to allow it to run"
        onPress={() => battery?.requestBatteryExemption()}
      />
    );
  }
  return (
    <Row
      {...row}
      value="On"
      detail="Works with the screen off. The microphone light stays on; nothing is sent until you talk"
    />
  );
}
