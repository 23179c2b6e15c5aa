import { planLimits, type PlanLimits } from '@goodcheck/rules/plans';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, space, Text, useTheme, type Colour } from '../../design-system';

const features: [label: string, limit: keyof PlanLimits][] = [
  ['Hubs you own', 'ownedHubs'],
  ['Channels', 'channels'],
  ['Members', 'members'],
  ['All Call', 'allCall'],
  ['Latch Talk', 'latch'],
  ['Weather alerts', 'weather'],
];

function Cell({ value, colour }: { value: number | boolean; colour: Colour }) {
  if (typeof value === 'boolean') {
    return (
      <View role="cell" accessible aria-label={value ? 'Yes' : 'No'} style={styles.cell}>
        <Icon name={value ? 'checkmark-circle' : 'remove'} colour={colour} />
      </View>
    );
  }
  return (
    <Text
      role="cell"
      variant="strong"
      colour={colour}
      centred
      maxFontSizeMultiplier={1.15}
      style={styles.cell}
    >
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
        <Text role="columnheader" variant="heading" centred style={styles.cell}>
          Free
        </Text>
        <Text role="columnheader" variant="heading" colour="action" centred style={styles.cell}>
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
          <Cell value={planLimits.free[limit]} colour="quiet" />
          <Cell value={planLimits.pro[limit]} colour="action" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 44 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  feature: { flex: 3 },
  cell: { flex: 2, alignItems: 'center' },
});
