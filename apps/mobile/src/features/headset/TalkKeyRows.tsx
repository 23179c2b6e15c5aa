import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Row } from '../../design-system';
import { useStation } from '../../shell/context';
import { FloatingButtonRows } from './FloatingButtonRows';

/** For Settings. */
export function TalkKeyRows() {
  const navigation = useNavigation();
  const { keys, floatingButton } = useStation();
  const names = useStore(keys.saved).profiles.map(({ headsetName }) => headsetName);
  return (
    <>
      <Row
        icon="headset-outline"
        title={names.length > 0 ? 'Headsets and keys' : 'Headset Wizard'}
        detail={names.join(', ') || 'Talk with a headset button or a side key'}
        onPress={() => navigation.navigate(names.length > 0 ? 'Headsets' : 'HeadsetWizard')}
      />
      {floatingButton && <FloatingButtonRows button={floatingButton} />}
    </>
  );
}
