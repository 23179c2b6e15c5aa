import type { Alert, Place } from '@goodcheck/contracts/weather';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RadarMap } from './RadarMap';
import { useRadar } from './use-radar';

const HEIGHT = 176;

interface Props extends PropsWithChildren {
  hubId: string;
  site: Place;
  alerts: Alert[];
  inView?: boolean;
}

/** The newest radar close around a hub, as a still picture. */
export function RadarGlance({ hubId, site, inView, ...map }: Props) {
  const { frames, condition } = useRadar({ hubId, site, inView });
  const viewpoint = useMemo(() => ({ centre: site, zoom: 7 }), [site]);
  return (
    <View style={{ height: HEIGHT }}>
      <RadarMap {...map} {...{ site, viewpoint, condition }} frame={frames.at(-1)} />
    </View>
  );
}
