import { writeCoordinates } from '@goodcheck/client/weather/coordinates';
import { useNavigation } from '@react-navigation/native';
import { Row } from '../../design-system';
import { useSite } from './use-site';

/** For Hub Admin. */
export function LocationRow() {
  const navigation = useNavigation();
  const site = useSite();
  return (
    <Row
      icon="location-outline"
      title="Hub location"
      detail={site ? writeCoordinates(site) : 'Set it for weather alerts'}
      onPress={() => navigation.navigate('HubLocation')}
    />
  );
}
