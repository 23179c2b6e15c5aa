import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Row } from '../../design-system';
import { useStation } from '../../shell/context';

/** For Settings. */
export function TallyRow() {
  const navigation = useNavigation();
  const { camera } = useStore(useStation().linkedCamera.state);
  return (
    <Row
      icon="videocam-outline"
      title="Tally Setup"
      detail={camera ? `Linked to ${camera.label}` : 'Show when a camera records'}
      onPress={() => navigation.navigate('Tally')}
    />
  );
}
