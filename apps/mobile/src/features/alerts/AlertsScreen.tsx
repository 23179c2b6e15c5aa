import type { Place, WeatherStatus } from '@goodcheck/contracts/weather';
import { isAdmin } from '@goodcheck/rules/access';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  Banner,
  EmptyState,
  IconButton,
  IconDisc,
  Loading,
  TapOver,
  useTheme,
} from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { TabPage } from '../../shell/TabPage';
import { RadarGlance } from '../map/RadarGlance';
import { useSite } from '../map/use-site';
import { AlertCard } from './AlertCard';
import { useHubAlerts } from './use-hub-alerts';
import { useLocalTime } from './use-local-time';
import { WeatherGate } from './WeatherGate';

/** Why the list cannot be trusted to be complete, if it cannot. */
function useTrouble(status?: WeatherStatus): string | undefined {
  const { link, weather } = useStation();
  const { mode } = useStore(link.state);
  const { unreachable } = useStore(weather.state);
  const localTime = useLocalTime();
  const since = status?.staleSince ?? status?.checkedAt;
  const stale = since ? ` This list is stale since ${localTime(since)}.` : '';

  if (mode === 'local')
    return `Weather can’t refresh in Local mode: it needs the internet.${stale}`;
  if (mode === 'offline') return `Weather can’t refresh while you are offline.${stale}`;
  if (unreachable) return `Weather can’t refresh: the server is not answering.${stale}`;
  return status?.staleSince ? `The weather service is not answering.${stale}` : undefined;
}

function NoAlerts({ status, trouble }: { status?: WeatherStatus; trouble?: string }) {
  const localTime = useLocalTime();
  if (trouble) {
    return (
      <EmptyState
        icon="help-outline"
        colour="warning"
        title="Alerts may be missing"
        text="Watch the sky, and use another source until this list refreshes."
      />
    );
  }
  if (!status?.checkedAt) return <Loading label="Asking the weather service…" />;
  return (
    <EmptyState
      icon="shield-checkmark-outline"
      colour="good"
      title="No active alerts"
      text={`Checked with the National Weather Service at ${localTime(status.checkedAt)}.`}
    />
  );
}

function SiteWeather({ site }: { site: Place }) {
  const navigation = useNavigation();
  const inView = useIsFocused();
  const { compact } = useTheme();
  const { id } = useHub();
  const alerts = useHubAlerts();
  const status = useStore(useStation().weather.state).hubs.find(({ hubId }) => hubId === id);
  const trouble = useTrouble(status);

  if (status?.covered === false) {
    return (
      <EmptyState
        icon="earth-outline"
        colour="warning"
        title="This place is not covered"
        text="The National Weather Service covers only the United States and its territories. Use a local weather service here."
      />
    );
  }
  const radar = (
    <View>
      <RadarGlance hubId={id} {...{ site, alerts, inView }}>
        <IconDisc icon="expand" size={32} />
      </RadarGlance>
      <TapOver label="Open radar" onPress={() => navigation.navigate('Radar')} />
    </View>
  );
  return (
    <>
      {trouble ? <Banner tone="warning" icon="cloud-offline" text={trouble} /> : null}
      {!compact && radar}
      {alerts.map((alert) => (
        <AlertCard key={alert.eventId} alert={alert} />
      ))}
      {alerts.length === 0 && <NoAlerts status={status} trouble={trouble} />}
      {compact && radar}
    </>
  );
}

export function AlertsScreen() {
  const navigation = useNavigation();
  const { role } = useHub();
  const move = useSite() && isAdmin(role) && (
    <IconButton
      icon="location-outline"
      label="Hub location"
      onPress={() => navigation.navigate('HubLocation')}
    />
  );
  return (
    <TabPage title="Alerts" actions={move}>
      <WeatherGate>{(site) => <SiteWeather site={site} />}</WeatherGate>
    </TabPage>
  );
}
