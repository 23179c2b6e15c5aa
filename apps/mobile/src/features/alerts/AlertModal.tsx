import { isBlocking } from '@goodcheck/client/weather/weather';
import type { Alert } from '@goodcheck/contracts/weather';
import { useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  Banner,
  Button,
  Confined,
  CONTENT_WIDTH,
  Icon,
  space,
  Text,
  useAnnouncement,
  useTheme,
} from '../../design-system';
import { usePlatform, useStation } from '../../shell/context';
import { Cover } from '../../shell/Cover';
import { RadarGlance } from '../map/RadarGlance';
import { OnAirFrame } from '../radio/OnAirFrame';
import { TalkBar } from '../radio/TalkBar';
import { Passage } from './Passage';
import { useSpan } from './use-local-time';

/** A tap that was meant for what lay here before must not acknowledge an alert unread. */
const SETTLE_MS = 700;

const useBlocking = () => useStore(useStation().weather.state).alerts.filter(isBlocking);

function Heading({ alert, others }: { alert: Alert; others: number }) {
  const { colours, compact } = useTheme();
  const span = useSpan(alert);
  useAnnouncement(`${alert.event}. ${alert.instruction}`);
  return (
    <View role="alert" style={{ backgroundColor: colours.danger }}>
      <View style={[styles.column, compact ? styles.tight : styles.heading]}>
        {!compact && <Icon name="warning" colour="onAccent" size={44} />}
        <Text variant="label" colour="onAccent">
          {alert.severity} · National Weather Service
        </Text>
        <Text
          role="heading"
          variant={compact ? 'title' : 'display'}
          colour="onAccent"
          style={!compact && styles.event}
        >
          {alert.event}
        </Text>
        <Text variant="strong" colour="onAccent">
          {alert.hubName} · {span}
          {others > 0 && ` · ${others} more after this`}
        </Text>
      </View>
    </View>
  );
}

function Bulletin({ alert }: { alert: Alert }) {
  const { compact } = useTheme();
  const alerts = useMemo(() => [alert], [alert]);
  const radar = <RadarGlance hubId={alert.hubId} site={alert.site} alerts={alerts} />;
  return (
    <View style={[styles.column, styles.bulletin]}>
      {!compact && radar}
      <View style={[styles.passages, !compact && styles.inset]}>
        <Passage lead={!compact} label="What to do" text={alert.instruction} />
        <Passage label="Details" text={alert.description || alert.headline} />
      </View>
      {compact && radar}
    </View>
  );
}

function AcknowledgeButton({ alert }: { alert: Alert }) {
  const { clock } = usePlatform();
  const { weather } = useStation();
  const [settled, setSettled] = useState(false);
  useEffect(() => clock.after(SETTLE_MS, () => setSettled(true)), [clock]);
  return (
    <Button
      look="inverse"
      icon="checkmark-circle"
      label="Acknowledge"
      disabled={!settled}
      onPress={() => weather.acknowledge(alert)}
    />
  );
}

/** Blocks all but the radio until each severe alert is acknowledged. It waits for a call to end. */
export function AlertModal() {
  const { colours, compact } = useTheme();
  const { call } = useStore(useStation().calls.state);
  const [alert, ...others] = useBlocking();
  if (!alert || call) return null;

  const key = alert.eventId + alert.severity;
  return (
    <Cover label="Weather alert">
      <SafeAreaView edges={['top']} style={{ backgroundColor: colours.danger }} />
      <SafeAreaView
        edges={['left', 'right', 'bottom']}
        style={[styles.fill, { backgroundColor: colours.page }]}
      >
        {/* Takes the first focus, and lets the keyboard scroll a long bulletin. */}
        <ScrollView key={key} tabIndex={0} style={styles.scroller}>
          <Confined>
            <Heading alert={alert} others={others.length} />
          </Confined>
          <Bulletin alert={alert} />
        </ScrollView>
        <View style={[styles.column, { gap: space.sm, padding: compact ? space.sm : space.md }]}>
          <TalkBar />
          <Confined>
            <AcknowledgeButton key={key} alert={alert} />
          </Confined>
        </View>
      </SafeAreaView>
      <OnAirFrame />
    </Cover>
  );
}

/** Stands in for the modal on the call screen. */
export function AlertBanner() {
  const [alert] = useBlocking();
  return alert ? (
    <Banner tone="danger" icon="warning" text={`${alert.event} · ${alert.hubName}`} />
  ) : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroller: { outlineWidth: 0, outlineStyle: 'solid' },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  heading: { gap: space.xs, padding: space.lg, paddingTop: space.xl },
  // "Severe Thunderstorm" just fits one line of a phone.
  event: { fontSize: 30, lineHeight: 38 },
  tight: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
  bulletin: { gap: space.md, padding: space.md },
  passages: { gap: space.md },
  inset: { paddingHorizontal: space.sm },
});
