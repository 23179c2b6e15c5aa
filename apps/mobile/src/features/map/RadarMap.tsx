import type { RadarFrame } from '@goodcheck/client/weather/radar';
import type { Alert, Place } from '@goodcheck/contracts/weather';
import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, space, Text, useTheme } from '../../design-system';
import { useLocalTime } from '../alerts/use-local-time';
import type { CanvasProps } from './canvas-props';
import { MapCard } from './MapCard';
import { areasOf, marksOf, pinAt, ringsAround, unseenBeyond } from './marks';
import type { Radar } from './use-radar';

const captions: Record<Radar['condition'], string> = {
  loading: 'Loading radar…',
  fresh: 'Radar',
  old: 'Old radar',
  down: 'Radar unavailable',
  none: 'No radar here',
};

interface Props extends PropsWithChildren, Pick<CanvasProps, 'viewpoint' | 'interactive'> {
  site: Place;
  alerts: Alert[];
  condition: Radar['condition'];
  frame: RadarFrame | undefined;
}

/** A hub among its warnings and one frame of radar, under a chip that says which. */
export function RadarMap({ site, alerts, condition, frame, children, ...canvas }: Props) {
  const { colours } = useTheme();
  const localTime = useLocalTime();
  const bounds = frame?.bounds;
  const marks = useMemo(
    () =>
      marksOf(unseenBeyond(bounds), ...ringsAround(site), ...alerts.flatMap(areasOf), pinAt(site)),
    [bounds, site, alerts],
  );
  const isAmiss = condition !== 'fresh' && condition !== 'loading';
  return (
    <MapCard {...canvas} label="Radar map" marks={marks} frame={frame}>
      <View style={[styles.chip, { backgroundColor: isAmiss ? colours.warning : colours.page }]}>
        {isAmiss && <Icon name="warning" colour="onAccent" size={14} />}
        <Text variant="tiny" colour={isAmiss ? 'onAccent' : 'text'}>
          {captions[condition]}
          {frame && ` · ${localTime(frame.time)}`}
        </Text>
      </View>
      {children}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.xs + 2,
    borderRadius: radius.capsule,
  },
});
