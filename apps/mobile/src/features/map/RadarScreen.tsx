import type { Place } from '@goodcheck/contracts/weather';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Confined, IconButton, space, Text, useTheme } from '../../design-system';
import { useHub, usePlatform } from '../../shell/context';
import { Page } from '../../shell/Page';
import { useHubAlerts } from '../alerts/use-hub-alerts';
import { WeatherGate } from '../alerts/WeatherGate';
import { TalkBar } from '../radio/TalkBar';
import { MAP_CREDIT } from './MapCard';
import { RadarControls } from './RadarControls';
import { RadarMap } from './RadarMap';
import { useRadar } from './use-radar';

const ZOOM = 6.4;
const FRAME_MS = 300;
/** The loop rests on the newest frame. */
const REST_MS = 2000;

function Loop({ site }: { site: Place }) {
  const { clock } = usePlatform();
  const hubId = useHub().id;
  const alerts = useHubAlerts();
  const [viewpoint, setViewpoint] = useState({ centre: site, zoom: ZOOM });
  const [playing, setPlaying] = useState(!useReducedMotion());
  const [framesBack, setFramesBack] = useState(0);

  // The newest frame shows while the others load.
  const newest = useRadar({ hubId, site });
  const loop = useRadar({ hubId, site, loop: true });
  const { frames, condition } = loop.frames.length > 0 ? loop : newest;
  const last = Math.max(0, frames.length - 1);
  const shown = Math.max(0, last - framesBack);
  const next = framesBack > 0 ? framesBack - 1 : last;

  useEffect(() => {
    if (playing) return clock.after(framesBack > 0 ? FRAME_MS : REST_MS, () => setFramesBack(next));
    return undefined;
  }, [clock, playing, framesBack, next]);

  return (
    <View style={styles.column}>
      <RadarMap interactive {...{ site, alerts, viewpoint, condition }} frame={frames[shown]}>
        <IconButton
          look="raised"
          icon="locate"
          label="Back to the hub"
          onPress={() => setViewpoint({ centre: site, zoom: ZOOM })}
        />
      </RadarMap>
      <RadarControls
        times={frames.map(({ time }) => time)}
        shown={shown}
        playing={playing}
        onToggle={() => setPlaying(!playing)}
        onStep={() => {
          setPlaying(false);
          setFramesBack(next);
        }}
      />
      <Text variant="tiny" colour="quiet" centred>
        {MAP_CREDIT}
      </Text>
    </View>
  );
}

export function RadarScreen() {
  const { compact, wide } = useTheme();
  return (
    <Page
      title="Radar"
      subtitle="National Weather Service"
      scroll={false}
      hasTalkBar={!compact}
      footer={!compact && !wide && <TalkBar />}
    >
      <WeatherGate scroll>
        {(site) => (
          <Confined>
            <Loop site={site} />
          </Confined>
        )}
      </WeatherGate>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.sm, paddingBottom: space.sm },
});
