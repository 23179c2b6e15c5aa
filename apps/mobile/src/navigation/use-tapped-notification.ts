import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useHub, useStation } from '../shell/context';

/** Goes where a tapped notification leads, changing hub first if need be. */
export function useTappedNotification(): void {
  const { notifications, liveHub } = useStation();
  const { destination } = useStore(notifications.tapped);
  const { id: liveHubId } = useHub();
  const navigation = useNavigation();

  useEffect(() => {
    if (!destination) return;
    const { hubId = liveHubId } = destination;
    if (hubId !== liveHubId) {
      liveHub.open(hubId);
      return;
    }
    notifications.tapped.setState({ destination: undefined });
    if ('tab' in destination)
      navigation.navigate('Home', { screen: destination.tab }, { pop: true });
    else navigation.navigate('Thread', { threadId: destination.threadId });
  }, [destination, liveHubId, liveHub, navigation, notifications]);
}
