import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner, space, useAnnouncement } from '../design-system';
import { useClient } from './context';

/** Shows the current notice over every screen, and lets touches through. */
export function NoticeHost() {
  const { notice } = useStore(useClient().notices.state);
  const { top } = useSafeAreaInsets();
  useAnnouncement(notice?.text);
  return (
    <View role="log" style={[styles.host, { top }]}>
      {notice && <Banner {...notice} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    padding: space.sm,
    pointerEvents: 'none',
  },
});
