import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Confined, CONTENT_WIDTH, Screen, space, useTheme } from '../../design-system';
import { usePlatform } from '../../shell/context';
import { HubHeader } from '../../shell/HubHeader';
import { RoutePicker } from '../phone/RoutePicker';
import { TallyLamp } from '../tally/TallyLamp';
import { ArmSwitch } from './ArmSwitch';
import { CompactHeader } from './CompactHeader';
import { Dial } from './dial/Dial';
import { MonitorChips } from './MonitorChips';
import { MoreMenu } from './MoreMenu';
import { PowerSwitch } from './PowerSwitch';
import { RadioBanner } from './RadioBanner';
import { StatusCard } from './StatusCard';

/** It never scrolls: the dial takes whatever room is left, and a compact one has keys at its corners. */
export function RadioScreen() {
  const { compact, wide } = useTheme();
  const sideways = useWindowDimensions().width >= CONTENT_WIDTH && !wide;
  const { audioRoutes } = usePlatform();
  return compact ? (
    <Screen inTab scroll={false} header={<CompactHeader />}>
      <Confined>
        <View style={[styles.fill, styles.tight, sideways && styles.row]}>
          {!sideways && <RadioBanner />}
          <View style={styles.fill}>
            <Dial />
            <PowerSwitch style={[styles.top, styles.left]} />
            <MoreMenu style={[styles.top, styles.right]} />
            <ArmSwitch kind="latch" style={[styles.bottom, styles.left]} />
            <ArmSwitch kind="allCall" style={[styles.bottom, styles.right]} />
          </View>
          <View style={sideways && styles.aside}>
            {sideways && <RadioBanner />}
            <MonitorChips />
          </View>
        </View>
      </Confined>
    </Screen>
  ) : (
    <Screen inTab scroll={false} header={<HubHeader />}>
      <Confined>
        <View style={[styles.fill, styles.roomy]}>
          <StatusCard />
          <RadioBanner />
          <MonitorChips />
          <View style={styles.fill}>
            <Dial />
            <TallyLamp style={[styles.top, styles.left]} />
            <PowerSwitch style={[styles.top, styles.right]} />
          </View>
          <View style={styles.row}>
            <ArmSwitch kind="latch" style={styles.fill} />
            {audioRoutes && <RoutePicker audioRoutes={audioRoutes} />}
            <ArmSwitch kind="allCall" style={styles.fill} />
          </View>
        </View>
      </Confined>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tight: { gap: space.xs + 2 },
  roomy: { gap: space.sm + 2, paddingTop: space.xs, paddingBottom: space.sm },
  aside: { flex: 1, justifyContent: 'center', gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm + 2 },
  top: { position: 'absolute', top: 0 },
  bottom: { position: 'absolute', bottom: 0 },
  left: { left: 0 },
  right: { right: 0 },
});
