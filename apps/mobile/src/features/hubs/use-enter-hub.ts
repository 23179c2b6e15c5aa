import type { Hub } from '@goodcheck/contracts/hubs';
import { useNavigation } from '@react-navigation/native';
import { useStation } from '../../shell/context';

/** Makes a hub the live one, and lands on its Radio. */
export function useEnterHub(): (hub: Hub) => void {
  const navigation = useNavigation();
  const { liveHub } = useStation();
  return (hub) => {
    const live = liveHub.state.getState().hub?.id === hub.id;
    liveHub.remember(hub);
    if (live) navigation.reset({ routes: [{ name: 'Home' }] });
    else liveHub.open(hub.id);
  };
}
