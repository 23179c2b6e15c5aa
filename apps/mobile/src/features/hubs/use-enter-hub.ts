import type { Hub } from '@goodcheck/contracts/hubs';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { HubContext, useStation } from '../../shell/context';

/** Makes a hub the live one, and lands on its Radio. */
export function useEnterHub(): (hub: Hub) => void {
  const navigation = useNavigation();
  const { liveHub } = useStation();
  const [wantedId, setWantedId] = useState<string | null>(null);
  // The tabs exist only once a hub is live.
  const live = use(HubContext)?.id === wantedId;

  useEffect(() => {
    if (live) navigation.reset({ routes: [{ name: 'Home' }] });
  }, [live, navigation]);

  return (hub) => {
    liveHub.remember(hub);
    liveHub.open(hub.id);
    setWantedId(hub.id);
  };
}
