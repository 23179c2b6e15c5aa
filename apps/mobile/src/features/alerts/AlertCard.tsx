import type { ActiveAlert } from '@goodcheck/client/weather/weather';
import type { Severity } from '@goodcheck/contracts/weather';
import { isAdmin } from '@goodcheck/rules/access';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Card,
  Icon,
  IconDisc,
  space,
  Tap,
  Text,
  useTheme,
  type Accent,
  type IconName,
} from '../../design-system';
import { useHub } from '../../shell/context';
import { Acknowledgments } from './Acknowledgments';
import { Passage } from './Passage';
import { useSpan } from './use-local-time';

const looks: Record<Severity, { word: string; accent: Accent; icon: IconName }> = {
  Extreme: { word: 'Extreme', accent: 'danger', icon: 'warning' },
  Severe: { word: 'Severe', accent: 'danger', icon: 'warning' },
  Moderate: { word: 'Moderate', accent: 'warning', icon: 'alert-circle' },
  Minor: { word: 'Minor', accent: 'info', icon: 'information-circle' },
  Unknown: { word: 'Notice', accent: 'info', icon: 'information-circle' },
};

export function AlertCard({ alert }: { alert: ActiveAlert }) {
  const { role } = useHub();
  const { compact, crowded } = useTheme();
  const [open, setOpen] = useState(false);
  const span = useSpan(alert);
  const { word, accent, icon } = looks[alert.severity];
  return (
    <Card role="article" aria-label={alert.event}>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        {!crowded && <IconDisc icon={icon} accent={accent} size={compact ? 36 : 44} />}
        <View style={styles.words}>
          <Text variant="label" colour={accent}>
            {word}
          </Text>
          <Text variant={compact ? 'strong' : 'heading'}>{alert.event}</Text>
          <Text variant="small" colour="quiet">
            {span}
          </Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="quiet" size={18} />
      </Tap>
      <Passage label="What to do" text={alert.instruction} />
      {(open || !alert.instruction) && <Passage label="Details" text={alert.description} />}
      {open && <Passage label="National Weather Service" text={alert.headline} />}
      {alert.ackQueued && (
        <Banner tone="info" icon="time-outline" text="Your acknowledgment is queued." />
      )}
      {alert.requiresAck && isAdmin(role) && <Acknowledgments eventId={alert.eventId} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
  words: { flex: 1 },
});
