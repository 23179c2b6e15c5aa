import type { OwnPlan } from '@goodcheck/contracts/billing';
import { StyleSheet, View } from 'react-native';
import { Card, IconDisc, Text } from '../../design-system';
import { counted } from '../../shell/words';
import { planNames } from '../hubs/words';

interface Props extends Pick<OwnPlan, 'plan' | 'daysLeft'> {
  /** Whose plan it is. */
  label: string;
  note: string;
}

export function PlanStatus({ label, plan, daysLeft, note }: Props) {
  const free = plan === 'free';
  return (
    <Card style={styles.card}>
      <IconDisc
        icon={free ? 'radio-outline' : 'sparkles'}
        accent={free ? undefined : 'action'}
        size={56}
      />
      <View style={styles.words}>
        <Text variant="label" colour="quiet" numberOfLines={1}>
          {label}
        </Text>
        <Text role="heading" aria-level={2} variant="title">
          {planNames[plan]}
        </Text>
        {daysLeft !== null && (
          <Text variant="strong" colour="action">
            {counted(daysLeft, 'day')} left
          </Text>
        )}
        <Text variant="small" colour="quiet">
          {note}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
