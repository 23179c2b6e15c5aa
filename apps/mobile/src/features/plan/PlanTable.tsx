import { planLimits, type PlanLimits } from '@goodcheck/rules/plans';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, space, Text, useTheme } from '../../design-system';

const features: [label: string, limit: keyof PlanLimits][] = [
  ['Hubs you own', 'ownedHubs'],
  ['Channels', 'channels'],
  ['Members', 'members'],
  ['All Call', 'allCall'],
  ['Latch Talk', 'latch'],
  ['Weather alerts', 'weather'],
];

function Cell({ plan, limit }: { plan: 'free' | 'pro'; limit: keyof PlanLimits }) {
  const value = planLimits[plan][limit];
  const colour = plan === 'pro' ? 'action' : 'quiet';
  if (typeof value === 'boolean') {
    return (
      <View role="cell" accessible aria-label={value ? 'Yes' : 'No'} style={styles[plan]}>
        <Icon name={value ? 'checkmark-circle' : 'remove'} colour={colour} />
      </View>
    );
  }
  return (
    <Text role="cell" variant="strong" colour={colour} centred style={styles[plan]}>
      {value === Infinity ? 'Unlimited' : value}
    </Text>
  );
}

export function PlanTable() {
  const { colours } = useTheme();
  return (
    <Card tabIndex={0} role="table" aria-label="Free and Pro compared" style={styles.table}>
      <View role="row" style={styles.row}>
        <Text role="columnheader" variant="label" colour="quiet" style={styles.feature}>
          Compare
        </Text>
        <Text role="columnheader" variant="heading" centred style={styles.free}>
          Free
        </Text>
        <Text role="columnheader" variant="heading" colour="action" centred style={styles.pro}>
          Pro
        </Text>
      </View>
      {features.map(([label, limit]) => (
        <View
          key={label}
          role="row"
          style={[styles.row, styles.ruled, { borderColor: colours.divider }]}
        >
          <Text role="rowheader" style={styles.feature}>
            {label}
          </Text>
          <Cell plan="free" limit={limit} />
          <Cell plan="pro" limit={limit} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 44 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  feature: { flex: 6 },
  free: { flex: 3, alignItems: 'center' },
  pro: { flex: 5, alignItems: 'center' },
});
