import { StyleSheet, View } from 'react-native';
import {
  Screen,
  space,
  target,
  Text,
  useTheme,
  type HeaderProps,
  type ScreenProps,
} from '../design-system';
import { NetworkBadge } from '../features/network/NetworkBadge';
import { HubHeader } from './HubHeader';

type Props = Pick<HeaderProps, 'title' | 'actions'> & Omit<ScreenProps, 'header' | 'inTab'>;

/** A tab other than Radio. A compact one has a single header line; a wide one has Radio's beside it. */
export function TabPage({ title, actions, ...screen }: Props) {
  const { compact, wide } = useTheme();
  const header = (
    <View style={styles.header}>
      {!compact && !wide && <HubHeader />}
      <View style={styles.titleLine}>
        <Text
          role="heading"
          variant={compact ? 'heading' : 'display'}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {compact && !wide && <NetworkBadge />}
        {actions}
      </View>
    </View>
  );
  return <Screen {...screen} inTab header={header} />;
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: target.usual },
  title: { flex: 1, paddingLeft: space.xs },
});
